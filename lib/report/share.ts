import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_900Black } from '@expo-google-fonts/archivo/900Black';
import type { View } from 'react-native';

import { formatDate } from '@/utils/format';

import type { Exporter } from './exporter';
import { renderDocument } from './pdf/document';
import type { Report } from './report';

const MODEL_MAX_LENGTH = 40;

/** "Onceover-report-Galaxy-A54-5G-5-Jan-2027". The user's label never goes into a path. */
function baseName(kind: string, { deviceModel, startedAt }: Report) {
  const model = deviceModel.replaceAll('+', ' Plus').slice(0, MODEL_MAX_LENGTH);
  return `Onceover ${kind} ${model} ${formatDate(startedAt)}`.replace(/[^A-Za-z0-9]+/g, '-');
}

export async function sharePdfReport(exporter: Exporter, report: Report) {
  const html = renderDocument(report, {
    500: await exporter.readAsset(Archivo_500Medium),
    700: await exporter.readAsset(Archivo_700Bold),
    900: await exporter.readAsset(Archivo_900Black),
  });
  await exporter.sharePdf(html, `${baseName('report', report)}.pdf`);
}

export const shareScoreCard = (exporter: Exporter, report: Report, card: View) =>
  exporter.shareImage(card, `${baseName('score card', report)}.png`);
