import { createNavigationContainerRef } from '@react-navigation/native';

import { Root } from '@/app/root';
import type { StackRoutes } from '@/app/routes';
import { createApp } from '@/lib/create-app';

import { address } from './address';
import { playInBrowser } from './frame/loudspeaker';
import { Preview } from './frame/preview';
import { simulateScreenSize } from './frame/screen-size';
import { addSecondFinger } from './frame/second-finger';
import { addTouchTroubles } from './frame/touch-troubles';
import { Panel } from './panel/panel';
import { type PhoneName, PHONES } from './phones';
import { createPreviewExporter } from './share-sheet';
import { lendHelpingHands } from './simulator/helping-hands';
import { createSimulator } from './simulator/simulator';
import { DrawnViewfinder } from './simulator/viewfinder';
import { createPreviewRepository } from './storage';

/** Hands the real app a simulated phone, and returns the page to show. */
export function launch(phoneName: PhoneName) {
  const simulator = createSimulator(PHONES[phoneName], {
    ...address,
    loudspeaker: playInBrowser,
    Viewfinder: DrawnViewfinder,
  });
  const { phone, system, world } = simulator;
  const isDiskFull = () => world.getState().diskFull;
  const navigation = createNavigationContainerRef<StackRoutes>();

  const app = createApp({
    phone,
    system,
    repository: createPreviewRepository({ historySize: address.historySize, isDiskFull }),
    exporter: createPreviewExporter({ isDiskFull }),
  });

  function pressBack() {
    if (!simulator.offerBack() && navigation.canGoBack()) navigation.goBack();
  }

  simulator.set({ fontScale: address.fontScale });
  simulateScreenSize(world);
  addSecondFinger(world);
  addTouchTroubles(world);
  lendHelpingHands(simulator, app);
  // The browser tests run at phone width, where there is no panel.
  const untilStored = () => app.repository.readPrefs();
  Object.assign(window, { simulatedPhone: { ...simulator, pressBack, untilStored } });

  const panel = <Panel phoneName={phoneName} simulator={simulator} onBack={pressBack} />;
  return (
    <Preview simulator={simulator} panel={panel}>
      <Root app={app} navigationRef={navigation} />
    </Preview>
  );
}
