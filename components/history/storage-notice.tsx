import { Banner } from '@/components/ui/banner';
import { useHistory } from '@/hooks/use-history';

/** Says why History cannot be read, and renders nothing while it can. */
export function StorageNotice() {
  const problem = useHistory((state) => state.problem);
  const reload = useHistory((state) => state.reload);

  if (problem === null) return null;
  if (problem === 'newer') {
    return (
      <Banner
        role="alert"
        icon="update"
        tone="warning"
        title="History needs a newer Onceover"
        detail="Your scans are untouched. Update the app to see them. Until then you can scan and export, but not save."
      />
    );
  }
  return (
    <Banner
      role="alert"
      icon="database-alert"
      tone="warning"
      title="Couldn’t read History"
      detail="Nothing has been deleted, and you can still scan and export. If the phone is full, free some space."
      actions={[{ label: 'Try again', onPress: reload }]}
    />
  );
}
