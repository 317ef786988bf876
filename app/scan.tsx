import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Detecting } from '@/components/tests/detecting';
import { Screen } from '@/components/ui/screen';
import { useApp } from '@/contexts/app-context';
import { useScreensCovered } from '@/hooks/use-cover-screens';
import { useSystemBack } from '@/hooks/use-system-back';

import { Result } from './result';
import { Runner } from './runner';

/** Holds a scan from its first check to its result, so that Back never lands between them. */
export function ScanScreen() {
  const { runner, currentScan } = useApp();
  const navigation = useNavigation();
  const scan = useStore(currentScan.store, (state) => state.scan);
  const checkId = useStore(runner.place, (place) => place.checkId);
  const covered = useScreensCovered();
  const [left, setLeft] = useState(false);

  useEffect(() => runner.setInDialog(covered), [runner, covered]);
  // Detection takes two seconds at most, and its scan needs this screen to arrive on.
  useSystemBack(() => {}, !scan && !left);

  function leave() {
    setLeft(true);
    runner.close();
    navigation.goBack();
  }

  if (!scan || left) return <Screen head={null}>{!left && <Detecting />}</Screen>;
  if (checkId === null) return <Result scan={scan} onLeave={leave} />;
  return <Runner scan={scan} checkId={checkId} onDiscard={leave} />;
}
