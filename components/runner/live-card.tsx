import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Surface } from '@/components/surfaces/surface';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import type { CheckDef } from '@/lib/scan/check';

import { PartsList } from './parts-list';

export function LiveCard({ check, startLabel }: { check: CheckDef; startLabel?: string }) {
  const { host } = useApp().runner;
  const showsPicture = useStore(host.live, ({ scene }) => scene?.surface === 'viewfinder');

  return (
    <Card lead testID="live-card" style={[styles.card, showsPicture && styles.grown]}>
      <LiveSurface check={check} />
      <PartsList check={check} />
      {startLabel !== undefined && (
        <Button label={startLabel} icon="play" onPress={host.start} style={styles.start} />
      )}
    </Card>
  );
}

/** The one component that renders for each sample. */
function LiveSurface({ check }: { check: CheckDef }) {
  const scene = useStore(useApp().runner.host.live, (live) => live.scene);
  return scene && <Surface scene={scene} icon={check.icon} />;
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  grown: { flexGrow: 1 },
  start: { marginRight: space.xs, marginBottom: space.xs },
});
