import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Bar } from '@/components/ui/bar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { fills } from '@/constants/palettes';
import { space } from '@/constants/tokens';
import { NOT_REPORTED } from '@/constants/wording';
import { useStacked } from '@/hooks/use-stacked';
import { useTileReading } from '@/hooks/use-tile-reading';
import { useTypeStyle } from '@/hooks/use-type-style';
import type { Readings } from '@/lib/phone/readings';

import type { TileContent } from './tile-content';

/** At this share of the screen's width, the widest reading still fits half a row. */
const LARGEST_FIGURE = 0.078;
/** On a narrower screen the icon would wrap the label, and put a row's two bars out of line. */
const NARROWEST_WITH_ICON = 355;

interface TileProps<Name extends keyof Readings> {
  label: string;
  icon: IconName;
  reads: Name;
  describe(reading: Readings[Name]): TileContent;
}

/** Reads for itself, so that a slow answer holds up no other tile. */
export function Tile<Name extends keyof Readings>({
  label,
  icon,
  reads,
  describe,
}: TileProps<Name>) {
  const reading = useTileReading(reads);
  const stacked = useStacked();
  const { width, fontScale } = useWindowDimensions();
  const figureStyle = useTypeStyle('reading', stacked ? undefined : width * LARGEST_FIGURE);
  const captionStyle = useTypeStyle('small');

  const showsIcon = stacked || width / fontScale >= NARROWEST_WITH_ICON;
  const waiting = reading === undefined;
  const { value, share = 0, caption, tooHot }: TileContent = reading ? describe(reading) : {};
  const noValue = waiting ? 'Reading…' : NOT_REPORTED;

  return (
    <Card
      accessible
      role="group"
      aria-label={[label, value?.text ?? noValue, caption].filter(Boolean).join(', ')}
      aria-busy={waiting}
      style={[styles.tile, !stacked && styles.half]}
    >
      <View style={styles.head}>
        {showsIcon && <Icon name={icon} size={18} tone={tooHot ? 'fail' : 'brand'} />}
        <Text variant="label" tone="muted" style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={[styles.value, { minHeight: figureStyle.lineHeight }]}>
        {value ? (
          <View style={styles.figure}>
            <Text style={figureStyle}>{value.figure}</Text>
            <Text variant="strong">{value.unit}</Text>
          </View>
        ) : (
          <Text variant="strong" tone="muted">
            {noValue}
          </Text>
        )}
      </View>
      <Bar share={share} colour={tooHot ? fills.red : undefined} />
      <Text
        variant={tooHot ? 'smallStrong' : 'small'}
        tone={tooHot ? 'fail' : 'muted'}
        style={{ minHeight: captionStyle.lineHeight }}
      >
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  half: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flex: 1, letterSpacing: 0.2 },
  value: { justifyContent: 'center' },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 2 },
});
