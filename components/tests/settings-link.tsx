import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSettingsLink } from '@/hooks/use-settings-link';
import { useStacked } from '@/hooks/use-stacked';
import type { Destination } from '@/lib/model/hardware';

export function SettingsLink({ destination }: { destination: Destination }) {
  const { button, failure } = useSettingsLink(destination);
  const stacked = useStacked();
  useAnnouncement(failure);

  return (
    <>
      <Button
        slim
        kind={stacked ? 'outline' : 'link'}
        style={stacked ? styles.box : styles.link}
        {...button}
      />
      {failure !== undefined && (
        <Text variant="smallStrong" tone="warning">
          {failure}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { marginVertical: space.md },
  // Its words line up with those above it.
  link: { alignSelf: 'flex-start', maxWidth: '100%', marginLeft: -space.sm },
});
