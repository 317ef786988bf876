import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { ON_FILL } from '@/constants/palettes';
import { radius, space, stroke } from '@/constants/tokens';
import { HEADLINES } from '@/data/headlines';
import { useStacked } from '@/hooks/use-stacked';
import type { Headline } from '@/lib/scan/headline';

interface BandProps {
  icon: IconName;
  fill: string;
  title: string;
  detail: string;
  testID: string;
}

/** Fills the top of a leading card that has no padding. */
export function HeadlineBand({ icon, fill, title, detail, testID }: BandProps) {
  const stacked = useStacked();

  return (
    <View accessible testID={testID} style={[styles.band, { backgroundColor: fill }]}>
      {!stacked && <Icon name={icon} size={28} colour={ON_FILL} />}
      <View style={styles.words}>
        <Text variant="section" style={styles.onFill}>
          {title}
        </Text>
        <Text variant="small" style={styles.onFill}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

/** For a scan in a list. */
export function HeadlineLine({ headline: { kind, detail } }: { headline: Headline }) {
  const { title, icon, tone } = HEADLINES[kind];
  const stacked = useStacked();
  return (
    <View testID="headline-line" style={styles.line}>
      {!stacked && <Icon name={icon} tone={tone} size={20} />}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        <Text variant="small">{detail}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderTopLeftRadius: radius.card - stroke.lead,
    borderTopRightRadius: radius.card - stroke.lead,
  },
  words: { flex: 1 },
  onFill: { color: ON_FILL },
  line: { flexDirection: 'row', gap: 6, marginVertical: space.xs },
});
