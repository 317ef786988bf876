import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { space } from '@/constants/tokens';
import { type ExportKind, useExport } from '@/hooks/use-export';
import { useStacked } from '@/hooks/use-stacked';
import type { Report } from '@/lib/report/report';

import { ScoreCard } from './score-card';

const WORDS = {
  pdf: { label: 'Export PDF', short: 'PDF', failure: 'Couldn’t export the PDF' },
  card: {
    label: 'Share score card',
    short: 'Score card',
    failure: 'Couldn’t share the score card',
  },
};

interface ExportButtonsProps {
  report: Report;
  /** Makes Export PDF the screen's main action. */
  leading?: boolean;
}

export function ExportButtons({ report, leading }: ExportButtonsProps) {
  const { busy, failed, start, captureCard, dismissFailure } = useExport(report);
  // The foot is fixed, so large text gets shorter words rather than a second row.
  const cramped = useStacked();

  const propsOf = (kind: ExportKind) => ({
    label: cramped || busy === kind ? WORDS[kind].short : WORDS[kind].label,
    spokenLabel: WORDS[kind].label,
    busy: busy === kind,
    onPress: () => start(kind),
  });

  return (
    <View style={styles.row}>
      <Button
        {...propsOf('pdf')}
        kind={leading ? 'primary' : 'outline'}
        style={cramped ? styles.snug : styles.pdf}
      />
      <Button {...propsOf('card')} kind="outline" style={styles.card} />
      {busy === 'card' && (
        <View aria-hidden style={styles.offScreen}>
          <ScoreCard report={report} onDrawn={captureCard} />
        </View>
      )}
      {failed && (
        <Dialog
          title={WORDS[failed].failure}
          message="Your result is still here. Storage may be full: free some space, then try again."
          onDismiss={dismissFailure}
          actions={[
            { label: 'Try again', onPress: () => start(failed) },
            { label: 'Close', kind: 'link', onPress: dismissFailure },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  pdf: { flex: 2, paddingHorizontal: space.xs },
  snug: { paddingHorizontal: space.sm },
  card: { flex: 3, paddingHorizontal: space.xs },
  offScreen: { position: 'absolute', bottom: 0, left: -10_000, pointerEvents: 'none' },
});
