import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Target } from '@/components/ui/target';
import { Text } from '@/components/ui/text';
import { UNDO_WINDOW_MS } from '@/constants/limits';
import { motionMs, radius, space, TOUCH_TARGET } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFootLine } from '@/hooks/use-foot-line';
import { useHistory } from '@/hooks/use-history';
import { usePalette } from '@/hooks/use-palette';
import { countOf } from '@/utils/format';

const NOT_DONE = {
  delete: 'Couldn’t delete the scan',
  undo: 'Couldn’t bring the scan back',
  discard: 'Couldn’t discard the scan',
};
const BECAUSE = {
  full: 'the phone’s storage is full',
  unreadable: 'History can’t be changed just now',
  newer: 'History needs a newer Onceover',
};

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

const TOASTS: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find its button.
  bars: ({ isVisible, props }) =>
    isVisible && props.bars.map((bar: ToastBarProps) => <ToastBar key={bar.action} {...bar} />),
};

/** Mounted once over all the screens, so that Undo follows the user from tab to tab. */
export function UndoToast() {
  const { history, system } = useApp();
  const count = useHistory((state) => state.undoable.length);
  const apology = useHistory(
    ({ mishap }) => mishap && `${NOT_DONE[mishap.action]}: ${BECAUSE[mishap.problem]}.`,
  );
  const footLine = useFootLine();
  const duration = useReducedMotion() ? 0 : motionMs.quick;

  useAnnouncement(apology ?? undefined);

  // A failure shows at once, above any Undo that is still on offer.
  useEffect(() => {
    const { undo, dismissMishap } = history.getState();
    const deleted = count === 1 ? 'Scan deleted' : `${count} scans deleted`;
    const bars: ToastBarProps[] = [
      ...(apology ? [{ message: apology, action: 'OK', onPress: dismissMishap }] : []),
      ...(count > 0 ? [{ message: deleted, action: 'Undo', onPress: undo }] : []),
    ];
    if (bars.length > 0) Toast.show({ type: 'bars', props: { bars } });
    else Toast.hide();
  }, [count, apology, history]);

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
    marginTop: space.sm,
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
