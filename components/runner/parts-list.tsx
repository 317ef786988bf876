import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space, stroke } from '@/constants/tokens';
import { DOES_NOT_HAVE_IT } from '@/constants/wording';
import { useApp } from '@/contexts/app-context';
import { useVerdict } from '@/hooks/use-choices';
import { usePalette } from '@/hooks/use-palette';
import { PART_TITLES, type PartId } from '@/lib/model/check';
import { type CheckRecord, type PartRecord, partsOf } from '@/lib/model/record';
import { canDisownPart } from '@/lib/runner/choices';

function lookOf({ presence, tried, outcome }: PartRecord, flaw?: string) {
  if (outcome === 'fail') return { name: 'close-circle', tone: 'fail', words: 'Failed' } as const;
  if (flaw) return { name: 'alert', tone: 'warning', words: flaw } as const;
  if (tried)
    return { name: 'check-circle', tone: 'pass', words: outcome ? 'Passed' : 'Tried' } as const;
  if (presence === 'disowned')
    return { name: 'cancel', tone: 'muted', words: 'None, on your word' } as const;
  if (presence === 'unavailable')
    return { name: 'cancel', tone: 'muted', words: 'Unavailable' } as const;
  return { name: 'circle-outline', tone: 'muted', words: 'Not tried' } as const;
}

export function PartsList({ record }: { record: CheckRecord }) {
  const parts = partsOf(record);
  if (parts.length === 0) return null;
  return (
    <View style={styles.list}>
      {parts.map((part) => (
        <PartRow key={part.id} record={record} part={part} />
      ))}
    </View>
  );
}

function PartRow({ record, part }: { record: CheckRecord; part: PartRecord & { id: PartId } }) {
  const { runner } = useApp();
  const palette = usePalette();
  const verdict = useVerdict(record.checkId);
  const { words, ...mark } = lookOf(part, record.flaws.find((flaw) => flaw.part === part.id)?.seen);
  const disowned = part.presence === 'disowned';
  const label = disowned ? 'It does have it' : DOES_NOT_HAVE_IT;

  return (
    <View testID={`part-${part.id}`} style={[styles.part, { borderColor: palette.line }]}>
      <View accessible style={styles.row}>
        <Icon {...mark} size={20} />
        <View style={styles.words}>
          <Text variant="smallStrong">{PART_TITLES[part.id]}</Text>
          <Text variant="small" tone={mark.tone === 'warning' ? 'warning' : 'muted'}>
            {words}
          </Text>
        </View>
      </View>
      {canDisownPart(record, part.id, verdict) && (
        <Button
          key={label}
          slim
          kind="link"
          label={label}
          spokenLabel={`${PART_TITLES[part.id]}: ${label}`}
          onPress={() => runner.disownPart(record.checkId, part.id, !disowned)}
          style={styles.disown}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  part: { paddingTop: 6, borderTopWidth: stroke.quiet },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  disown: { marginBottom: -space.sm },
});
