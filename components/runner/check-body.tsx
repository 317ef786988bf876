import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { CATEGORIES } from '@/data/categories';
import { useAnnouncement } from '@/hooks/use-announcement';
import { describeCheck } from '@/lib/report/check-line';
import { hasGrounds } from '@/lib/runner/step';
import type { CheckDef } from '@/lib/scan/check';
import type { Scan } from '@/lib/scan/scan';

import { FindingBanner } from './finding-banner';
import { LiveCard } from './live-card';
import { MissingCard, SetupCard } from './obstacle-card';
import { ReviewBanner } from './review-banner';

const ONE_LINE_TITLE = 15;

export function CheckHeading({ check, place }: { check: CheckDef; place: string }) {
  useAnnouncement(`${place}. ${check.title}. ${check.instructions}`);
  return (
    <View style={styles.heading}>
      <Text variant="label" tone="muted">
        {CATEGORIES[check.category].title}
      </Text>
      <Text
        variant={check.title.length > ONE_LINE_TITLE ? 'longTitle' : 'title'}
        role="heading"
        testID="check-title"
        fitInset={2 * space.page}
      >
        {check.title}
      </Text>
      <Text variant="instruction" testID="instructions">
        {check.instructions}
      </Text>
    </View>
  );
}

export function CheckBody({ check, scan }: { check: CheckDef; scan: Scan }) {
  const step = useStore(useApp().runner.host.step);
  const mayNeedToSkip =
    step.name !== 'review' &&
    step.name !== 'missing' &&
    (check.kind === 'manual' || !hasGrounds(step));

  return (
    <>
      {step.name === 'setup' ? (
        <SetupCard check={check} setup={step.setup} />
      ) : step.name === 'missing' ? (
        <MissingCard {...step} />
      ) : (
        <LiveCard
          check={check}
          startLabel={step.name === 'idle' ? check.trial.startLabel : undefined}
        />
      )}
      {step.name === 'running' && <FindingBanner finding={step.finding} />}
      {step.name === 'review' && (
        <ReviewBanner line={describeCheck(scan, check)} rerun={step.rerun} />
      )}
      {check.skipHint !== undefined && mayNeedToSkip && (
        <Text variant="small" tone="muted" centred>
          {`${check.skipHint}\nSkipping never lowers the score.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
});
