const WEIGHT_NAMES = { 300: 'Light', 400: 'Regular', 500: 'Medium', 600: 'SemiBold' } as const;

export type FontWeight = keyof typeof WEIGHT_NAMES;
export type Script = 'latin' | 'arabic';

export const TYPE_SCALE = {
  displayLarge: { fontSize: 72, lineHeight: 80, weight: 300 },
  displayMedium: { fontSize: 44, lineHeight: 52, weight: 400 },
  headlineLarge: { fontSize: 32, lineHeight: 40, weight: 500 },
  headlineMedium: { fontSize: 28, lineHeight: 36, weight: 500 },
  titleLarge: { fontSize: 22, lineHeight: 28, weight: 500 },
  reading: { fontSize: 18, lineHeight: 24, weight: 500 },
  titleMedium: { fontSize: 16, lineHeight: 22, weight: 500 },
  bodyLarge: { fontSize: 16, lineHeight: 24, weight: 400 },
  bodyMedium: { fontSize: 14, lineHeight: 20, weight: 400 },
  labelLarge: { fontSize: 14, lineHeight: 20, weight: 500 },
  labelMedium: { fontSize: 12, lineHeight: 16, weight: 500 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

const ARABIC_EXTRA_LINE_HEIGHT = 4;

/** Arabic needs taller lines, and its dots are not legible at the 12 dp of a caption. */
export function getTextMetrics(
  variant: TextVariant,
  script: Script,
): { readonly fontSize: number; readonly lineHeight: number } {
  const isArabic = script === 'arabic';
  const { fontSize, lineHeight } =
    TYPE_SCALE[isArabic && variant === 'labelMedium' ? 'labelLarge' : variant];
  return { fontSize, lineHeight: lineHeight + (isArabic ? ARABIC_EXTRA_LINE_HEIGHT : 0) };
}

/** Each weight is its own family, named after its file in `assets/fonts`. */
export function getFontFamily(script: Script, weight: FontWeight): string {
  return `${script === 'arabic' ? 'IBMPlexSansArabic' : 'IBMPlexSans'}-${WEIGHT_NAMES[weight]}`;
}
