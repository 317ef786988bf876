import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_900Black } from '@expo-google-fonts/archivo/900Black';
import {
  NavigationContainer,
  type NavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type Ref, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { themes } from '@/constants/themes';
import { AppContext } from '@/contexts/app-context';
import type { App } from '@/lib/create-app';

import { Crash } from './crash';
import type { StackRoutes } from './routes';
import { Screens } from './screens';

const FONT_FILES = {
  Archivo_500Medium,
  Archivo_700Bold,
  Archivo_900Black,
  ...MaterialCommunityIcons.font,
};

interface RootProps {
  app: App;
  navigationRef?: Ref<NavigationContainerRef<StackRoutes>>;
}

const ON_SCAN = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Scan' }] };

function Navigation({ app, navigationRef, theme }: RootProps & { theme: Theme }) {
  // Android mounts the screens afresh when the text size or language changes, and the scan lives on.
  const [initialState] = useState(() =>
    app.currentScan.store.getState().scan ? ON_SCAN : undefined,
  );
  const [depth, setDepth] = useState(initialState?.index ?? 0);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={app.system.hideSplash}
      onStateChange={(state) => setDepth(state?.index ?? 0)}
    >
      <Screens depth={depth} />
    </NavigationContainer>
  );
}

export function Root({ app, navigationRef }: RootProps) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const appearance = useStore(app.prefs, (prefs) => prefs.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // The splash stays up meanwhile, so the wrong theme or font never shows.
  if (appearance === null || !(fontsLoaded || fontError)) return null;

  function onCrash() {
    app.runner.close({ kept: true });
    app.system.hideSplash();
  }

  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <AppContext value={app}>
      <GestureHandlerRootView>
        <PaperProvider theme={themes[scheme].paper}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <ErrorBoundary FallbackComponent={Crash} onError={onCrash}>
            <Navigation app={app} navigationRef={navigationRef} theme={themes[scheme].navigation} />
          </ErrorBoundary>
        </PaperProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
