import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import pTimeout from 'p-timeout';
import { captureRef } from 'react-native-view-shot';

import type { Exporter } from '../exporter';
import { PAPER } from '../pdf/layout';

/** expo-print never answers if its web view dies. */
const RENDER_LIMIT = { milliseconds: 30_000 };

/** Where expo-print writes on both platforms, and leaves an empty file when it fails on Android. */
const PDF_FOLDER = 'Print';
const CARD_FOLDER = 'ScoreCard';

/**
 * A file goes before the next export of its kind, not after its own: on Android the receiving app
 * may still be reading it when the share sheet closes.
 */
function removeFolder(name: string) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export const deviceExporter: Exporter = {
  async readAsset(asset) {
    const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
    return new File(localUri ?? uri).base64();
  },

  async sharePdf(html, fileName) {
    removeFolder(PDF_FOLDER);
    // Left alone, Android's web view would scale the text by the system's text size.
    const printing = printToFileAsync({ html, ...PAPER, textZoom: 100 });
    const { uri, numberOfPages } = await pTimeout(printing, RENDER_LIMIT);
    // iOS can resolve with an error in place of a file, or with a file of no pages.
    if (!uri || !numberOfPages) throw new Error('The print engine made no PDF.');

    const file = new File(uri);
    file.rename(fileName);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareImage(view, fileName) {
    removeFolder(CARD_FOLDER);
    // As base64, so that view-shot leaves no file of its own in shared storage.
    const capturing = captureRef(view, { format: 'png', result: 'base64' });
    const image = await pTimeout(capturing, RENDER_LIMIT);

    const file = new File(Paths.cache, CARD_FOLDER, fileName);
    file.create({ intermediates: true });
    file.write(image, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async clear() {
    removeFolder(PDF_FOLDER);
    removeFolder(CARD_FOLDER);
  },
};
