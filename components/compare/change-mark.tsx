import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palettes';
import { useTypeStyle } from '@/hooks/use-type-style';
import type { ScoreChange } from '@/lib/compare/compare-scans';
import { speakChange } from '@/lib/compare/wording';

const toneOf = (down: boolean): Tone => (down ? 'fail' : 'pass');

export function Arrow({ down, tone }: { down: boolean; tone?: Tone }) {
  const { fontSize } = useTypeStyle('section');
  const name = down ? 'arrow-down-bold' : 'arrow-up-bold';
  return <Icon name={name} size={fontSize} tone={tone ?? toneOf(down)} />;
}

/** An arrow and the points gained or lost. It is grey when no check changed that way. */
export function ChangeMark({ change, large }: { change: ScoreChange; large?: boolean }) {
  const { points, fromCoverage } = change;
  const tone = points === 0 || fromCoverage ? 'muted' : toneOf(points < 0);

  return (
    <View
      accessible
      role="img"
      aria-label={speakChange(change)}
      style={[styles.mark, !large && styles.inline]}
    >
      {points !== 0 && <Arrow down={points < 0} tone={tone} />}
      <Text variant={large ? 'section' : 'smallStrong'} tone={tone}>
        {points === 0 ? '=' : Math.abs(points)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center' },
  inline: { flexDirection: 'row' },
});
