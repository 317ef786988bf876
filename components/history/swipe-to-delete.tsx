import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fills, ON_FILL } from '@/constants/palettes';
import { radius, space } from '@/constants/tokens';

/** A shorter swipe springs back. */
const DELETING_SWIPE = 110;

const renderUnderside = () => (
  <View aria-hidden style={styles.underside}>
    <Text variant="button" style={styles.word}>
      Delete
    </Text>
    <Icon name="delete" colour={ON_FILL} />
  </View>
);

interface SwipeToDeleteProps {
  onDelete(): void;
  /** The row must ignore presses while `swiping`: a swipe with a mouse ends in a click. */
  children(swiping: boolean): ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const [swiping, setSwiping] = useState(false);

  return (
    <Swipeable
      renderRightActions={renderUnderside}
      rightThreshold={DELETING_SWIPE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={() => onDelete()}
      containerStyle={styles.unclipped}
    >
      {children(swiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // A selected row's shadow falls outside it.
  unclipped: { overflow: 'visible' },
  underside: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingRight: space.lg,
    borderRadius: radius.card,
    backgroundColor: fills.red,
  },
  word: { color: ON_FILL },
});
