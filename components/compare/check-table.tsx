import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useStacked } from '@/hooks/use-stacked';
import { hasMoved, isWorthShowing } from '@/lib/compare/compare-parts';
import type { ComparedCheck, ComparedMeasure } from '@/lib/compare/compare-scans';
import { mapPair } from '@/lib/compare/pair';
import { titleOf } from '@/lib/compare/wording';

import { OutcomeLine, speakOutcomes } from './outcome-line';
import { Columns, NOTHING, Row, SIDES, speakPair, Table } from './table';

function MeasureLine({ measure: { label, texts } }: { measure: ComparedMeasure }) {
  const stacked = useStacked();

  // At large text one long word is wider than half the screen.
  if (stacked) {
    return (
      <View>
        <Text variant="small">{label}</Text>
        {SIDES.map((side, index) => (
          <Text key={side} variant="small" tone="muted">
            {`${side}: ${texts[index] ?? NOTHING}`}
          </Text>
        ))}
      </View>
    );
  }

  return (
    <Columns
      title={label}
      minor
      values={mapPair(texts, (text) => (
        <Text variant="small" tone="muted" centred>
          {text ?? NOTHING}
        </Text>
      ))}
    />
  );
}

const speakMeasure = ({ label, texts }: ComparedMeasure) =>
  speakPair(
    label,
    mapPair(texts, (text) => text ?? 'not measured'),
  );

function CheckRow({ check, sides, parts, measures }: ComparedCheck) {
  const [before, now] = mapPair(sides, ({ outcome }) => outcome);
  const differs = before !== null && now !== null && before !== now;
  const whole = parts.find(({ part }) => !part);
  const named = whole ? [] : parts.filter(isWorthShowing);
  const spoken = [
    speakOutcomes(check.title, sides),
    ...named.map((part) => speakOutcomes(titleOf(part), part.sides)),
    ...measures.map(speakMeasure),
  ];

  return (
    <Row
      spoken={spoken.join('. ')}
      highlighted={differs || parts.some(({ trend }) => hasMoved(trend))}
    >
      <OutcomeLine title={check.title} sides={sides} trend={whole?.trend} />
      {named.map((one) => (
        <OutcomeLine
          key={one.part}
          minor
          title={titleOf(one)}
          sides={one.sides}
          trend={one.trend}
        />
      ))}
      {measures.map((measure) => (
        <MeasureLine key={measure.key} measure={measure} />
      ))}
    </Row>
  );
}

export const CheckTable = ({ checks }: { checks: ComparedCheck[] }) => (
  <>
    <Table title="Every check">
      {checks.map((compared) => (
        <CheckRow key={compared.check.id} {...compared} />
      ))}
    </Table>
    <Text variant="small" tone="muted">
      A dash means that the scan didn’t test or measure it. A triangle marks signs of a fault.
    </Text>
  </>
);
