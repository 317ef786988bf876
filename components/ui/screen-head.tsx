import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET } from '@/constants/tokens';

import { IconButton } from './icon-button';
import { Text } from './text';

const TRAILING_WIDTH = 88;

interface ScreenHeadProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  backLabel?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHead(props: ScreenHeadProps) {
  const { title, subtitle, onBack, backLabel = 'Back', leading, trailing } = props;
  const inset =
    2 * space.page + (onBack || leading ? TOUCH_TARGET : 0) + (trailing ? TRAILING_WIDTH : 0);

  return (
    <View style={styles.row}>
      {onBack && (
        <IconButton icon="arrow-left" label={backLabel} onPress={onBack} style={styles.back} />
      )}
      {leading}
      <View style={styles.words}>
        <Text variant="title" role="heading" fitInset={inset}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  words: { flex: 1 },
});
