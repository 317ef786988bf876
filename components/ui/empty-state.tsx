import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palettes';
import { space } from '@/constants/tokens';

import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content would be, and says why there is none. */
export function EmptyState({ icon, tone, title, detail, children }: EmptyStateProps) {
  return (
    <View style={styles.block}>
      <View style={styles.words}>
        <Icon name={icon} tone={tone} size={80} />
        <Text variant="section" centred fitInset={2 * (space.page + space.lg)}>
          {title}
        </Text>
        <Text tone="muted" centred>
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, justifyContent: 'center', gap: space.lg, paddingVertical: space.md },
  words: { alignItems: 'center', gap: space.sm },
});
