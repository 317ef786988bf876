import { View } from 'react-native';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useStacked } from '@/hooks/use-stacked';
import { type ComparedCheck, type ComparedReading, mapPair } from '@/lib/compare/compare-scans';

import { Arrow } from './change-mark';
import { Columns, NOTHING, Row, SIDES, speakPair, Table } from './table';

const OUTCOME_WORDS = { pass: 'Pass', fail: 'Fail' };

function ReadingLine({ reading: { label, texts } }: { reading: ComparedReading }) {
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
      title={
        <Text variant="small" tone="muted">
          {label}
        </Text>
      }
      values={mapPair(texts, (text) => (
        <Text variant="small" tone="muted" centred>
          {text ?? NOTHING}
        </Text>
      ))}
    />
  );
}

function speakCheck({ check, outcomes, readings }: ComparedCheck) {
  const verdicts = mapPair(outcomes, (outcome) =>
    outcome ? OUTCOME_WORDS[outcome] : 'not tested',
  );
  const measured = readings.map(({ label, texts }) =>
    speakPair(
      label,
      mapPair(texts, (text) => text ?? 'not measured'),
    ),
  );
  return [speakPair(check.title, verdicts), ...measured].join('. ');
}

function CheckRow({ compared }: { compared: ComparedCheck }) {
  const { check, outcomes, trend, readings } = compared;
  const changed = trend === 'worse' || trend === 'better';

  return (
    <Row spoken={speakCheck(compared)} highlighted={changed}>
      <Columns
        title={<Text variant="smallStrong">{check.title}</Text>}
        values={mapPair(outcomes, (outcome) => (
          <Text variant="strong" tone={outcome ?? 'muted'} centred>
            {outcome ? OUTCOME_WORDS[outcome] : NOTHING}
          </Text>
        ))}
        mark={changed && <Arrow down={trend === 'worse'} />}
      />
      {readings.map((reading) => (
        <ReadingLine key={reading.key} reading={reading} />
      ))}
    </Row>
  );
}

export function CheckTable({ checks }: { checks: ComparedCheck[] }) {
  return (
    <Section title="Checks">
      <Table label="Checks">
        {checks.map((compared) => (
          <CheckRow key={compared.check.id} compared={compared} />
        ))}
      </Table>
      {checks.some(({ trend }) => trend === 'one_only') && (
        <Text variant="small" tone="muted">
          A dash means that the scan didn’t test or measure it.
        </Text>
      )}
    </Section>
  );
}
