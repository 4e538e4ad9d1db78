import { I18nManager } from 'react-native';

import { interceptStyles, type Style, type StyleChange } from './interceptStyles';

function createSideProperties(physicalSide: string, logicalSide: string): Record<string, string> {
  const properties: Record<string, string> = {};
  for (const side of [physicalSide, logicalSide]) {
    properties[side.toLowerCase()] = `insetInline${logicalSide}`;
    properties[`margin${side}`] = `marginInline${logicalSide}`;
    properties[`padding${side}`] = `paddingInline${logicalSide}`;
    properties[`border${side}Width`] = `borderInline${logicalSide}Width`;
    properties[`border${side}Color`] = `borderInline${logicalSide}Color`;
    properties[`borderTop${side}Radius`] = `borderStart${logicalSide}Radius`;
    properties[`borderBottom${side}Radius`] = `borderEnd${logicalSide}Radius`;
  }
  // react-native-web would convert these names to physical sides.
  for (const logicalName of Object.values(properties)) {
    properties[logicalName] = logicalName;
  }
  return properties;
}

/** The CSS logical property of each React Native style that depends on the layout direction. */
const LOGICAL_PROPERTIES = {
  ...createSideProperties('Left', 'Start'),
  ...createSideProperties('Right', 'End'),
};

/** phone.css defines the `--input-*` variables on text inputs, whose sides are physical. */
const TEXT_ALIGNMENTS: Record<string, string | undefined> = {
  auto: 'var(--start-side)',
  left: 'var(--input-left, var(--start-side))',
  start: 'var(--start-side)',
  right: 'var(--input-right, var(--end-side))',
  end: 'var(--end-side)',
};

const DIRECTION_CSS: Record<string, Record<string, string>> = {
  ltr: { direction: 'ltr', '--start-side': 'left', '--end-side': 'right' },
  rtl: { direction: 'rtl', '--start-side': 'right', '--end-side': 'left' },
};

function omitSideProperties(style: Style): Style {
  const entries = Object.entries(style);
  const remainingEntries = entries.filter(([name]) => !(name in LOGICAL_PROPERTIES));
  // An unchanged object keeps the class names that `StyleSheet.create` compiled for it.
  return remainingEntries.length === entries.length ? style : Object.fromEntries(remainingEntries);
}

function convertToLogicalStyles(styles: readonly Style[]): StyleChange {
  const mergedStyle: Style = Object.assign({}, ...styles);
  const css: Style = { ...DIRECTION_CSS[String(mergedStyle.direction)] };
  for (const [name, value] of Object.entries(mergedStyle)) {
    if (name in LOGICAL_PROPERTIES && value !== undefined) {
      css[LOGICAL_PROPERTIES[name]] = typeof value === 'number' ? `${value}px` : value;
    } else if (name === 'textAlign') {
      css.textAlign = TEXT_ALIGNMENTS[String(value ?? 'auto')] ?? value;
    } else if (name === 'writingDirection' && (value === 'ltr' || value === 'rtl')) {
      css.direction = value;
      css.unicodeBidi = 'isolate';
    }
  }
  return { styles: styles.map(omitSideProperties), css };
}

/**
 * Gives react-native-web the phone's right-to-left behaviour: `I18nManager` reports it, left and
 * right mean start and end, and `direction: 'ltr'` exempts a subtree.
 */
export function emulateRightToLeft(): void {
  const constants = { isRTL: true, doLeftAndRightSwapInRTL: true };
  Object.assign(I18nManager, constants, { getConstants: () => constants });
  document.documentElement.dir = 'rtl';
  for (const [name, value] of Object.entries(DIRECTION_CSS.rtl)) {
    document.documentElement.style.setProperty(name, value);
  }
  interceptStyles(convertToLogicalStyles);
}
