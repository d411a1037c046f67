import regular from '@fontsource/noto-sans/files/noto-sans-latin-400-normal.woff2';
import medium from '@fontsource/noto-sans/files/noto-sans-latin-500-normal.woff2';
import bold from '@fontsource/noto-sans/files/noto-sans-latin-700-normal.woff2';
import { Asset } from 'expo-asset';

export const FONT_STACK = '"Noto Sans", system-ui, sans-serif';

/** Text shows in the system's font until these arrive. */
export function loadFonts(): void {
  for (const [weight, file] of Object.entries({ 400: regular, 500: medium, 700: bold })) {
    document.fonts.add(
      new FontFace('Noto Sans', `url("${Asset.fromModule(file).uri}")`, { weight, display: 'swap' }),
    );
  }
}
