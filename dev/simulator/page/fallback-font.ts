import symbolsFontUrl from '@fontsource-variable/inter/files/inter-extra-opsz-normal.woff2';
import latinFontUrl from '@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2';

/** In react-native-web's font stack, the first family after San Francisco, Segoe UI and Roboto. */
const FALLBACK_FAMILY = 'Helvetica';

/** Makes a browser without a phone's system font use Inter, whose metrics are close to one. */
export function registerFallbackFont(): void {
  for (const fontUrl of [symbolsFontUrl, latinFontUrl]) {
    const fontFace = new FontFace(FALLBACK_FAMILY, `url("${fontUrl}")`, { weight: '100 900' });
    document.fonts.add(fontFace);
    void fontFace.load();
  }
}
