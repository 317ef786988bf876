import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, useEffect, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useApp } from '@/contexts/app-context';
import type { Clearance } from '@/lib/history/deleting';

const BANNERS: Record<Clearance, ComponentProps<typeof Banner>> = {
  all_gone: { role: 'status', icon: 'check-circle', tone: 'pass', title: 'History deleted' },
  scans_left: {
    role: 'alert',
    icon: 'alert',
    tone: 'fail',
    title: 'Couldn’t delete your scans',
    detail: 'They are all still on this phone. Close the app, open it and try again.',
  },
  files_left: {
    role: 'alert',
    icon: 'alert',
    tone: 'warning',
    title: 'Couldn’t delete the exported files',
    detail: 'Your scans are gone. Try again to remove the app’s copies of reports and cards.',
  },
};

export function DeleteHistory() {
  const { history, currentScan } = useApp();
  const navigation = useNavigation();
  const [step, setStep] = useState<'idle' | 'asking' | 'deleting'>('idle');
  const [cleared, setCleared] = useState<Clearance | null>(null);

  // "History deleted" would stop being true once the user went off and saved a scan.
  useEffect(() => navigation.addListener('blur', () => setCleared(null)), [navigation]);

  async function deleteAll() {
    setStep('deleting');
    const clearance = await history.getState().removeAll();
    if (clearance !== 'scans_left') currentScan.unfinished.setState(null);
    setStep('idle');
    setCleared(clearance);
  }

  return (
    <>
      {cleared && <Banner testID={cleared} {...BANNERS[cleared]} />}
      <Button
        kind="quiet"
        icon="delete-outline"
        iconTone="fail"
        label="Delete all history"
        busy={step === 'deleting'}
        onPress={() => setStep('asking')}
      />
      {step === 'asking' && (
        <Dialog
          title="Delete all history?"
          message="Every scan will be deleted for good, with the app’s copies of your reports."
          onDismiss={() => setStep('idle')}
          actions={[
            { label: 'Delete all', kind: 'danger', onPress: deleteAll },
            { label: 'Cancel', kind: 'link', onPress: () => setStep('idle') },
          ]}
        />
      )}
    </>
  );
}
