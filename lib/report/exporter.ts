import type { View } from 'react-native';

/** Makes a file and offers it through the system's share sheet. Rejects when it cannot. */
export interface Exporter {
  /** A bundled file, such as a font, in base64. */
  readAsset(asset: number): Promise<string>;
  sharePdf(html: string, fileName: string): Promise<void>;
  shareImage(view: View, fileName: string): Promise<void>;
  /** Removes every file that an export left behind. */
  clear(): Promise<void>;
}
