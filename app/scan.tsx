import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import { NoteDialog } from '@/components/runner/note-dialog';
import { Detecting } from '@/components/tests/detecting';
import { Screen } from '@/components/ui/screen';
import { useApp } from '@/contexts/app-context';
import { useSystemBack } from '@/hooks/use-system-back';
import type { CheckId } from '@/lib/scan/check';

import { Result } from './result';
import { Runner } from './runner';

/** Holds a scan from its first check to its result, so that Back never lands between them. */
export function ScanScreen() {
  const { runner, currentScan } = useApp();
  const navigation = useNavigation();
  const scan = useStore(currentScan.store, (state) => state.scan);
  const checkId = useStore(runner.store, (state) => state.checkId);
  // Held here, because a timeout can move on, even to the result, while a note is being typed.
  const [notingId, setNotingId] = useState<CheckId | null>(null);
  const [left, setLeft] = useState(false);

  // Detection takes two seconds at most, and its scan needs this screen to arrive on.
  useSystemBack(() => {}, !scan && !left);

  function leave() {
    setLeft(true);
    runner.close();
    navigation.goBack();
  }

  if (!scan || left) {
    return <Screen head={null}>{!left && <Detecting />}</Screen>;
  }
  return (
    <>
      {checkId === null ? (
        <Result scan={scan} onLeave={leave} />
      ) : (
        <Runner
          scan={scan}
          checkId={checkId}
          onNote={() => setNotingId(checkId)}
          onDiscard={leave}
        />
      )}
      {notingId !== null && (
        <NoteDialog scan={scan} checkId={notingId} onClose={() => setNotingId(null)} />
      )}
    </>
  );
}
