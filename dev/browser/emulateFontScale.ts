import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

import { interceptStyles, type Style, type StyleChange } from './interceptStyles';

const SCALE_VARIABLE = '--font-scale';

/** The fields of a React fiber that this module reads. */
interface Fiber {
  readonly type: unknown;
  readonly return: Fiber | null;
  readonly memoizedProps: TextProps;
}

function scaleTextStyles(styles: readonly Style[]): StyleChange {
  const css: Style = {};
  for (const style of styles) {
    for (const name of ['fontSize', 'lineHeight']) {
      if (typeof style[name] === 'number') {
        css[name] = `calc(${style[name]}px * var(${SCALE_VARIABLE}))`;
      }
    }
  }
  return { styles, css };
}

/** react-native-web does not pass the scaling props to the DOM, so they come from the fiber. */
function findTextProps(element: HTMLElement): TextProps | null {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null = fiberEntry?.[1].return ?? null;
  while (fiber !== null && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) {
      return fiber.memoizedProps;
    }
    fiber = fiber.return;
  }
  return null;
}

function applyScaleLimit(element: HTMLElement, fontScale: number): void {
  const props = findTextProps(element);
  const maximumScale = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
  if (maximumScale) {
    element.style.setProperty(SCALE_VARIABLE, String(Math.min(fontScale, maximumScale)));
  }
}

/**
 * Scales font sizes and line heights linearly, as iOS does. `allowFontScaling` and
 * `maxFontSizeMultiplier` are read when a text mounts.
 */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  document.documentElement.style.setProperty(SCALE_VARIABLE, String(fontScale));
  interceptStyles(scaleTextStyles);

  new MutationObserver((records) => {
    records
      .flatMap((record) => [...record.addedNodes])
      .filter((node) => node instanceof HTMLElement)
      .flatMap((element) => [element, ...element.querySelectorAll<HTMLElement>('*')])
      .forEach((element) => applyScaleLimit(element, fontScale));
  }).observe(document.body, { childList: true, subtree: true });
}
