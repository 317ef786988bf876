import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/tokens';
import { useCoverScreens } from '@/hooks/use-cover-screens';
import { usePalette } from '@/hooks/use-palette';
import { useSystemBack } from '@/hooks/use-system-back';

import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { Text } from './text';

interface DialogProps {
  title: string;
  message?: string;
  actions: ButtonProps[];
  /** Called for the system's Back. */
  onDismiss(): void;
  children?: ReactNode;
}

export const discardAction = (onPress: () => void): ButtonProps => ({
  label: 'Discard',
  kind: 'quiet',
  icon: 'delete',
  iconTone: 'fail',
  onPress,
});

/** Open for as long as it is mounted. */
export function Dialog({ title, message, actions, onDismiss, children }: DialogProps) {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  useSystemBack(onDismiss);
  useCoverScreens();

  // A lone action stays in view. Several, or a keyboard, could leave the rest no room.
  const pinned = actions.length === 1;
  const buttons = (
    <View style={pinned ? styles.pinned : styles.actions}>
      {actions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
    </View>
  );

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: palette.scrim }]}
      >
        <Card
          lead
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={[styles.card, { marginTop: top + space.md, marginBottom: bottom + space.md }]}
        >
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text variant="section" role="heading" fitInset={4 * space.page}>
              {title}
            </Text>
            {message !== undefined && <Text tone="muted">{message}</Text>}
            {children}
            {!pinned && buttons}
          </ScrollView>
          {pinned && buttons}
        </Card>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', paddingHorizontal: space.page },
  card: { flexShrink: 1, padding: 0 },
  content: { gap: space.md, padding: space.lg },
  pinned: { padding: space.lg, paddingTop: space.xs },
  actions: { gap: space.md, marginTop: space.xs },
});
