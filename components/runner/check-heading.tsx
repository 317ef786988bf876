import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { CATEGORIES } from '@/data/categories';
import type { CheckDef } from '@/data/checks/check-def';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useVerdict } from '@/hooks/use-choices';
import { useRoom } from '@/hooks/use-room';

const ONE_LINE_TITLE = 15;

const useInstructions = (check: CheckDef) =>
  (useVerdict(check.id)?.virtual && check.instructionsIfVirtual) || check.instructions;

export function CheckHeading({ check, place }: { check: CheckDef; place: string }) {
  const { short } = useRoom();
  useAnnouncement(`${place}. ${check.title}. ${useInstructions(check)}`);

  return (
    <View style={styles.heading}>
      <Text variant="label" tone="muted">
        {CATEGORIES[check.category].title}
      </Text>
      <Text
        variant={short || check.title.length > ONE_LINE_TITLE ? 'longTitle' : 'title'}
        role="heading"
        testID="check-title"
        fitInset={2 * space.page}
      >
        {check.title}
      </Text>
    </View>
  );
}

export function Instructions({ check }: { check: CheckDef }) {
  return (
    <Text variant="instruction" testID="instructions">
      {useInstructions(check)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs, marginBottom: -space.sm },
});
