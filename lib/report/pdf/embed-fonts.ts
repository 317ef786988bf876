import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_900Black } from '@expo-google-fonts/archivo/900Black';

import type { Exporter } from '../exporter';

const FILES_BY_WEIGHT = { 500: Archivo_500Medium, 700: Archivo_700Bold, 900: Archivo_900Black };

/**
 * The app's type as CSS, since a print engine cannot open bundled files. iOS prints without waiting
 * for fonts, so `swap` makes a late one give the system's type rather than blank text.
 */
export async function embedFonts(readAsset: Exporter['readAsset']) {
  const faces = Object.entries(FILES_BY_WEIGHT).map(
    async ([weight, file]) =>
      `@font-face { font-family: Archivo; font-weight: ${weight}; font-display: swap;
        src: url(data:font/ttf;base64,${await readAsset(file)}); }`,
  );
  return (await Promise.all(faces)).join('\n');
}
