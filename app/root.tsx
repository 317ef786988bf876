import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_900Black } from '@expo-google-fonts/archivo/900Black';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { Ref } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { themes } from '@/constants/themes';
import { AppContext } from '@/contexts/app-context';
import type { App } from '@/lib/create-app';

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

export function Root({ app, navigationRef }: RootProps) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const appearance = useStore(app.prefs, (prefs) => prefs.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // The splash stays up meanwhile, so the wrong theme or font never shows.
  if (appearance === null || !(fontsLoaded || fontError)) return null;

  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <AppContext value={app}>
      <GestureHandlerRootView>
        <PaperProvider theme={themes[scheme].paper}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <NavigationContainer
            ref={navigationRef}
            theme={themes[scheme].navigation}
            documentTitle={{ enabled: false }}
            onReady={app.system.hideSplash}
          >
            <Screens />
          </NavigationContainer>
        </PaperProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
