import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { CATEGORIES } from '@/data/categories';
import type { CheckDef } from '@/data/checks/check-def';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useVerdict } from '@/hooks/use-choices';
import { useRoom } from '@/hooks/use-room';

const ONE_LINE_TITLE = 15;

export function CheckHeading({ check, place }: { check: CheckDef; place: string }) {
  const virtual = useVerdict(check.id)?.virtual;
  const { short } = useRoom();
  const instructions = (virtual && check.instructionsIfVirtual) || check.instructions;
  useAnnouncement(`${place}. ${check.title}. ${instructions}`);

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
      <Text variant="instruction" testID="instructions">
        {instructions}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
});
