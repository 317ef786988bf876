import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ON_FILL } from '@/constants/palettes';
import { type Segment, SEGMENTS } from '@/data/segments';
import { usePalette } from '@/hooks/use-palette';

interface SegmentsProps {
  segments: Segment[];
  /** The score card draws them larger. */
  scale?: number;
}

/** A bar with a piece for each check. Decoration: the lists name what it shows. */
export function Segments({ segments, scale = 1 }: SegmentsProps) {
  const palette = usePalette();
  const shape = {
    flex: 1,
    height: 16 * scale,
    borderRadius: 3 * scale,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const hollow = { borderWidth: scale, borderColor: palette.muted };

  return (
    <View aria-hidden style={{ flexDirection: 'row', gap: 3 * scale }}>
      {segments.map((segment, index) => {
        const { fill, icon } = SEGMENTS[segment];
        return (
          <View key={index} style={[shape, fill ? { backgroundColor: fill } : hollow]}>
            {icon && <Icon name={icon} size={13 * scale} colour={ON_FILL} />}
          </View>
        );
      })}
    </View>
  );
}
