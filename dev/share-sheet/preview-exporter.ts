import { Asset } from 'expo-asset';
import { captureRef } from 'react-native-view-shot';
import { createStore } from 'zustand';

import type { Exporter } from '@/lib/report/exporter';

type SharedFile = { fileName: string } & ({ html: string } | { imageUri: string });
export type Offer = SharedFile & { close(): void };

/** What the share sheet is showing. */
export const offerStore = createStore<Offer | null>(() => null);

export function createPreviewExporter({ isDiskFull }: { isDiskFull(): boolean }): Exporter {
  /** Settles when the sheet closes, as on a phone. */
  async function offer(file: SharedFile) {
    if (isDiskFull()) throw new Error('No space left on the simulated phone.');
    await new Promise<void>((close) => offerStore.setState({ ...file, close }, true));
    offerStore.setState(null, true);
  }

  return {
    async readAsset(asset) {
      const response = await fetch(Asset.fromModule(asset).uri);
      const bytes = new Uint8Array(await response.arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
    sharePdf: (html, fileName) => offer({ html, fileName }),
    async shareImage(view, fileName) {
      const imageUri = await captureRef(view, { format: 'png', result: 'data-uri' });
      await offer({ imageUri, fileName });
    },
    // A file lives only as long as the sheet that shows it.
    clear: async () => offerStore.getState()?.close(),
  };
}
