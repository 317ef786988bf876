import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SHADOW_OFFSET, space } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePrompt } from '@/hooks/use-prompt';
import { useRoom } from '@/hooks/use-room';
import type { CheckRecord } from '@/lib/model/record';

/** In split screen with large text, the instructions must still get some of the page. */
const MOST_OF_PAGE = 0.42;

/** Pinned above the answers, so that no picture or long instruction can push it out of sight. */
export function NextStep({ record }: { record: CheckRecord }) {
  const { testID, message, spoken, actions } = usePrompt(record);
  const { height, cramped } = useRoom();
  useAnnouncement(spoken);
  if (!message && actions.length === 0) return null;

  return (
    <ScrollView
      testID={testID}
      alwaysBounceVertical={false}
      style={[styles.pinned, { maxHeight: height * MOST_OF_PAGE }]}
      contentContainerStyle={styles.content}
    >
      {message && (
        <Card style={styles.message}>
          <Icon name={message.icon} tone={message.tone} size={26} />
          <View style={styles.words}>
            <Text variant="captionStrong">{message.title}</Text>
            {!cramped && message.detail ? (
              <Text variant="caption" tone="muted">
                {message.detail}
              </Text>
            ) : null}
          </View>
        </Card>
      )}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} slim kind="outline" style={styles.action} {...action} />
          ))}
        </View>
      )}
    </ScrollView>
  );
}

/** The rest of the pinned message, where the foot has no room for it. */
export function NextStepDetail({ record }: { record: CheckRecord }) {
  const detail = usePrompt(record).message?.detail;
  if (!useRoom().cramped || !detail) return null;
  return (
    <Text testID="step-detail" variant="smallStrong" tone="muted">
      {detail}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Grown by a button's shadow, which a scroll view would cut off.
  pinned: { flexGrow: 0, marginRight: -SHADOW_OFFSET, marginBottom: -SHADOW_OFFSET },
  content: { gap: space.sm, paddingRight: SHADOW_OFFSET, paddingBottom: SHADOW_OFFSET },
  message: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, flexBasis: '40%' },
});
