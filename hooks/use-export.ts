import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { useApp } from '@/contexts/app-context';
import type { Report } from '@/lib/report/report';
import { sharePdfReport, shareScoreCard } from '@/lib/report/share';

export type ExportKind = 'pdf' | 'card';

/** Runs one export at a time. While `busy` is "card", draw the card and call `captureCard`. */
export function useExport(report: Report) {
  const { exporter } = useApp();
  const [busy, setBusy] = useState<ExportKind | null>(null);
  const [failed, setFailed] = useState<ExportKind | null>(null);
  // A second press, or a second layout of the card, can come before `busy` has rendered.
  const sharing = useRef(false);

  async function share(kind: ExportKind, send: () => Promise<void>) {
    if (sharing.current) return;
    sharing.current = true;
    await send().catch(() => setFailed(kind));
    sharing.current = false;
    setBusy(null);
  }

  return {
    busy,
    failed,
    start(kind: ExportKind) {
      if (sharing.current) return;
      setFailed(null);
      setBusy(kind);
      if (kind === 'pdf') void share(kind, () => sharePdfReport(exporter, report));
    },
    captureCard: (card: View) => share('card', () => shareScoreCard(exporter, report, card)),
    dismissFailure: () => setFailed(null),
  };
}
