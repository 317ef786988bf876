import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import type { Warning } from '@/lib/report/warnings';

export function WarningCard({ warning: { id, title, names, meaning } }: { warning: Warning }) {
  return (
    <Card accessible testID={`warning-${id}`} style={styles.card}>
      <View style={styles.head}>
        <Icon name="alert" tone="warning" size={20} />
        <Text variant="strong" tone="warning" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="smallStrong">{names.join(', ')}</Text>
      <Text variant="small" tone="muted">
        {meaning}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
