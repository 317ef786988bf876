import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Stage } from '@/components/surfaces/stage';
import { Surface } from '@/components/surfaces/surface';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import type { CheckDef } from '@/data/checks/check-def';
import type { CheckRecord } from '@/lib/model/record';

import { PartsList } from './parts-list';

interface LiveCardProps {
  check: CheckDef;
  record: CheckRecord;
  /** The check cannot run, so it has nothing to draw. */
  blocked: boolean;
}

export function LiveCard({ check, record, blocked }: LiveCardProps) {
  return (
    <Card lead testID="live-card" style={styles.card}>
      {blocked ? (
        <Stage>
          <Icon name={check.icon} size={112} tone="muted" />
        </Stage>
      ) : (
        <>
          <LiveSurface check={check} />
          <PartsList record={record} />
        </>
      )}
    </Card>
  );
}

/** The one component that renders for each sample. */
function LiveSurface({ check }: { check: CheckDef }) {
  const scene = useStore(useApp().runner.scene);
  return scene && <Surface scene={scene} icon={check.icon} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: space.md },
});
