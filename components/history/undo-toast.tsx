import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Target } from '@/components/ui/target';
import { Text } from '@/components/ui/text';
import { UNDO_WINDOW_MS } from '@/constants/limits';
import { motionMs, radius, space, TOUCH_TARGET } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { useFootLine } from '@/hooks/use-foot-line';
import { useHistory } from '@/hooks/use-history';
import { usePalette } from '@/hooks/use-palette';
import { countOf } from '@/utils/format';

const NOT_DELETED = 'Couldn’t delete. The scan is back in History.';

interface ToastBarProps {
  message: string;
  action: string;
  onPress(): void;
}

function ToastBar({ message, action, onPress }: ToastBarProps) {
  const palette = usePalette();
  return (
    <View testID="undo-toast" style={[styles.bar, { backgroundColor: palette.ink }]}>
      <Text variant="caption" tone="ground" style={styles.message}>
        {message}
      </Text>
      <Target
        role="button"
        aria-label={action}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.action, pressed && { backgroundColor: palette.muted }]}
      >
        <Text variant="button" tone="ground">
          {action}
        </Text>
      </Target>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find its button.
const TOASTS: ToastConfig = { bar: ({ isVisible, props }) => isVisible && <ToastBar {...props} /> };

/** Mounted once over all the screens, so that Undo follows the user from tab to tab. */
export function UndoToast() {
  const { history, system } = useApp();
  const count = useHistory((state) => state.undoable.length);
  const deleteFailed = useHistory((state) => state.deleteFailed);
  const footLine = useFootLine();
  const duration = useReducedMotion() ? 0 : motionMs.quick;

  useEffect(() => {
    const { undo, dismissDeleteFailure } = history.getState();
    const show = (props: ToastBarProps) => Toast.show({ type: 'bar', props });

    if (count > 0) {
      const message = count === 1 ? 'Scan deleted' : `${count} scans deleted`;
      show({ message, action: 'Undo', onPress: undo });
    } else if (deleteFailed) {
      show({ message: NOT_DELETED, action: 'OK', onPress: dismissDeleteFailure });
      system.announce(NOT_DELETED);
    } else {
      Toast.hide();
    }
  }, [count, deleteFailed, history, system]);

  useEffect(
    () =>
      history.subscribe(({ undoable }, before) => {
        if (undoable.length <= before.undoable.length) return;
        system.announce(`Deleted. You have ${countOf(UNDO_WINDOW_MS / 1000, 'second')} to undo.`);
      }),
    [history, system],
  );

  return (
    <View style={[styles.aboveFoot, { height: footLine }]}>
      <Toast
        config={TOASTS}
        position="bottom"
        bottomOffset={space.sm}
        autoHide={false}
        swipeable={false}
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  aboveFoot: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.page,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingLeft: space.lg, paddingVertical: space.sm },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
});
