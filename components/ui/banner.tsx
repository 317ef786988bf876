import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palettes';
import { space } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useStacked } from '@/hooks/use-stacked';

import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

interface BannerProps extends Pick<ViewProps, 'role' | 'testID'> {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  actions?: ButtonProps[];
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A status, notice or error, with what to do about it. */
export function Banner({
  icon,
  tone,
  title,
  detail,
  actions = [],
  trailing,
  children,
  ...rest
}: BannerProps) {
  const stacked = useStacked();
  // On a phone the role alone says nothing aloud.
  useAnnouncement(rest.role && title);

  return (
    <Card style={stacked ? styles.stack : styles.row} {...rest}>
      <Icon name={icon} tone={tone} size={26} />
      <View style={!stacked && styles.words}>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} kind="link" style={styles.action} {...action} />
            ))}
          </View>
        )}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  stack: { gap: space.xs },
  words: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.sm,
    marginBottom: -space.sm,
  },
  action: { maxWidth: '100%' },
});
