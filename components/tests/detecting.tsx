import { EmptyState } from '@/components/ui/empty-state';

export const Detecting = () => (
  <EmptyState
    icon="magnify-scan"
    title="One moment"
    detail="Onceover is asking the phone which parts it has."
  />
);
