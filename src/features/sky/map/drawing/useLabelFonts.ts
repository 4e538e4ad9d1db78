import { type SkTypefaceFontProvider, useFonts } from '@shopify/react-native-skia';

import latinRegular from '../../../../../assets/fonts/IBMPlexSans-Regular.ttf';
import latinSemiBold from '../../../../../assets/fonts/IBMPlexSans-SemiBold.ttf';
import arabicRegular from '../../../../../assets/fonts/IBMPlexSansArabic-Regular.ttf';
import arabicSemiBold from '../../../../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf';

/** One family per `Script`; Skia cannot use the fonts of native text views. Null while loading. */
export function useLabelFonts(): SkTypefaceFontProvider | null {
  return useFonts({
    latin: [latinRegular, latinSemiBold],
    arabic: [arabicRegular, arabicSemiBold],
  });
}
