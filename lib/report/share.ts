import type { View } from 'react-native';

import { formatDate } from '@/utils/format';

import type { Exporter } from './exporter';
import { renderDocument } from './pdf/document';
import { embedFonts } from './pdf/embed-fonts';
import type { Report } from './report';

const MODEL_MAX_LENGTH = 40;

/** "Onceover-report-Galaxy-A54-5G-5-Jan-2027". The user's label never goes into a path. */
function baseName(kind: string, { deviceModel, startedAt }: Report) {
  const model = deviceModel.replaceAll('+', ' Plus').slice(0, MODEL_MAX_LENGTH);
  return `Onceover ${kind} ${model} ${formatDate(startedAt)}`.replace(/[^A-Za-z0-9]+/g, '-');
}

export async function sharePdfReport(exporter: Exporter, report: Report) {
  const html = renderDocument(report, await embedFonts(exporter.readAsset));
  await exporter.sharePdf(html, `${baseName('report', report)}.pdf`);
}

export const shareScoreCard = (exporter: Exporter, report: Report, card: View) =>
  exporter.shareImage(card, `${baseName('score card', report)}.png`);
