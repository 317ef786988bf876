import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon } from './icon';
import { Target } from './target';

interface ChoiceRowProps {
  role?: 'checkbox' | 'radio';
  /** What a screen reader says. */
  label: string;
  checked: boolean | 'mixed';
  onPress(): void;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function markOf({ role, checked, disabled }: ChoiceRowProps): IconName {
  if (disabled) return 'cancel';
  if (role === 'radio') return checked ? 'radiobox-marked' : 'radiobox-blank';
  if (checked === 'mixed') return 'minus-box';
  return checked ? 'checkbox-marked' : 'checkbox-blank-outline';
}

/** A check box or radio button whose whole row is the target. */
export function ChoiceRow(props: ChoiceRowProps) {
  const { role = 'checkbox', label, checked, disabled, style, children } = props;
  const palette = usePalette();

  return (
    <Target
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      testID={props.testID}
      onPress={() => props.onPress()}
      style={({ pressed }) => [
        styles.row,
        style,
        pressed && { backgroundColor: palette.brandWash },
      ]}
    >
      <Icon name={markOf(props)} tone={disabled ? 'muted' : checked ? 'brand' : 'ink'} />
      {children}
    </Target>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
});
