import { StyleSheet } from 'react-native';

export type Style = Record<string, unknown>;

export interface StyleChange {
  /** Replaces the element's React Native styles. */
  readonly styles: readonly Style[];
  /** CSS that is added to the element's inline style. */
  readonly css: Style;
}

interface WebStyleSheet {
  resolve(styles: unknown, options: unknown): [className: string, inlineStyle: Style | null];
}

/** Calls `changeStyles` for every element that react-native-web renders, lowest priority first. */
export function interceptStyles(changeStyles: (styles: readonly Style[]) => StyleChange): void {
  const webStyleSheet = StyleSheet as unknown as WebStyleSheet;
  const resolveStyles = webStyleSheet.resolve;
  webStyleSheet.resolve = (nestedStyles, options) => {
    const { styles, css } = changeStyles([nestedStyles].flat(Infinity).filter(Boolean) as Style[]);
    const [className, inlineStyle] = resolveStyles(styles, options);
    return [className, { ...inlineStyle, ...css }];
  };
}

/** Returns the CSS class that react-native-web gives to every element with `style`. */
export function getClassName(style: object): string {
  const webStyleSheet = StyleSheet as unknown as WebStyleSheet;
  const [className] = webStyleSheet.resolve([StyleSheet.create({ style }).style], {});
  return className;
}
