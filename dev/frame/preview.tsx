import './preview.css';

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { address } from '../address';
import { ShareSheet } from '../share-sheet';
import { isFramed } from './screen-size';
import { SystemLayers } from './system-layers';
import type { Simulator } from '../simulator/simulator';

const BARE_INSETS = { left: 0, right: 0, ...address.safeArea };
const FRAME_INSETS = { ...BARE_INSETS, top: 24, bottom: 10 };

interface PreviewProps {
  simulator: Simulator;
  panel: ReactNode;
  children: ReactNode;
}

/** On a wide window, a phone beside its panel. At phone width, the app alone. */
export function Preview({ simulator, panel, children }: PreviewProps) {
  const { width, height } = useWindowDimensions();
  const framed = width !== window.innerWidth && isFramed();

  return (
    <div className={framed ? 'desk framed' : 'desk'}>
      <main className="handset" style={{ width, height }}>
        <SafeAreaInsetsContext value={framed ? FRAME_INSETS : BARE_INSETS}>
          {children}
        </SafeAreaInsetsContext>
        <ShareSheet />
        <SystemLayers simulator={simulator} />
      </main>
      {framed && panel}
    </div>
  );
}

export const Apology = ({ children }: { children: string }) => (
  <p className="apology">{children}</p>
);
