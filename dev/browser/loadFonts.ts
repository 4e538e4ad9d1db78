import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const FONT_URLS_BY_PATH: Record<string, string> = {
  ...import.meta.glob<string>('../../assets/fonts/*.ttf', {
    eager: true,
    query: '?url',
    import: 'default',
  }),
  'MaterialDesignIcons.ttf': iconFontUrl,
};

/** Registers each font as the phone does: the family is the file's PostScript name. */
export async function loadFonts(): Promise<void> {
  const fonts = Object.entries(FONT_URLS_BY_PATH).map(([path, url]) => {
    const family = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
    // The weight range stops the browser from synthesising bold.
    return new FontFace(family, `url("${url}")`, { weight: '100 900' });
  });
  fonts.forEach((font) => document.fonts.add(font));
  await Promise.all(fonts.map((font) => font.load()));
}
