import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { UndoToast } from '@/components/history/undo-toast';
import { ResumePrompt } from '@/components/runner/resume-prompt';
import { HoldPresses } from '@/components/ui/target';
import { useScreensCovered } from '@/hooks/use-cover-screens';

import { CompareScreen } from './compare';
import type { StackRoutes } from './routes';
import { ScanScreen } from './scan';
import { ScanDetailScreen } from './scan-detail';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** `depth` is how many screens lie over the tabs. */
export function Screens({ depth }: { depth: number }) {
  const covered = useScreensCovered();
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    // Never flattened, or each dialog would re-parent the native screens.
    <View collapsable={false} style={StyleSheet.absoluteFill} aria-hidden={covered}>
      <HoldPresses since={covered || depth}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {/* Swiping back would fight the touch grid and skip "Stop scan?". */}
          <Stack.Screen
            name="Scan"
            component={ScanScreen}
            options={{ gestureEnabled: false, autoHideHomeIndicator: true }}
          />
          <Stack.Screen name="ScanDetail" component={ScanDetailScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
        </Stack.Navigator>
      </HoldPresses>
      <UndoToast />
      <ResumePrompt />
    </View>
  );
}
