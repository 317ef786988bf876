import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { describeMeasure } from '@/data/measures';
import { usePalette } from '@/hooks/use-palette';
import { useStacked } from '@/hooks/use-stacked';
import { isAvailable } from '@/lib/availability/verdict';
import type { CheckDef, CheckId, PartId } from '@/lib/scan/check';

const MARKS = {
  tried: { name: 'check-circle', tone: 'pass' },
  pass: { name: 'check-circle', tone: 'pass' },
  fail: { name: 'close-circle', tone: 'fail' },
  not_tried: { name: 'circle-outline', tone: 'muted' },
  unavailable: { name: 'cancel', tone: 'muted' },
} as const;

export function PartsList({ check }: { check: CheckDef }) {
  if (!check.parts) return null;
  return (
    <View style={styles.list}>
      {check.parts.map(({ id }) => (
        <PartRow key={id} checkId={check.id} part={id} />
      ))}
    </View>
  );
}

function PartRow({ checkId, part }: { checkId: CheckId; part: PartId }) {
  const { runner, detection } = useApp();
  const palette = usePalette();
  const stacked = useStacked();
  const verdict = useStore(detection, ({ availability }) => availability?.[checkId]?.parts[part]);
  const entry = useStore(runner.host.live, ({ measured }) => measured[part]);
  const action = useStore(runner.host.step, (step) =>
    step.name === 'running' ? step.finding.actions?.find((each) => each.part === part) : undefined,
  );
  const state = entry ?? (isAvailable(verdict) ? 'not_tried' : 'unavailable');
  const { label, text } = describeMeasure(part, state);
  const unreported = verdict?.kind === 'not_reported';

  return (
    <View testID={`part-${part}`} style={[styles.row, { borderColor: palette.line }]}>
      <Icon {...MARKS[state]} size={20} />
      <View accessible style={styles.words}>
        <Text variant="smallStrong">{label}</Text>
        <Text variant="small" tone={unreported ? 'warning' : 'muted'}>
          {unreported ? verdict.reason : text}
        </Text>
      </View>
      {action && (
        <Button
          kind="outline"
          label="Try"
          spokenLabel={action.label}
          onPress={action.onPress}
          style={[styles.action, stacked && styles.ownLine]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: 6,
    borderTopWidth: stroke.quiet,
  },
  ownLine: { width: '100%' },
  action: { minHeight: TOUCH_TARGET },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
