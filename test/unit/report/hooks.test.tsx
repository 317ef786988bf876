import { act, renderHook, waitFor } from '@testing-library/react-native';

import { AppContext } from '@/contexts/app-context';
import { useExport } from '@/hooks/use-export';
import { useSavedScan } from '@/hooks/use-saved-scan';
import { buildReport } from '@/lib/report/report';
import { troubledScan } from '@/test/fakes/report-scans';

const renderIn = (app, hook) =>
  renderHook(hook, { wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext> });

test('presses during an export start no second one', async () => {
  const exporter = { readAsset: async () => '', sharePdf: jest.fn(async () => {}) };
  const { result } = renderIn({ exporter }, () => useExport(buildReport(troubledScan())));

  await act(async () => ['pdf', 'pdf', 'card'].forEach((kind) => result.current.start(kind)));

  expect(exporter.sharePdf).toHaveBeenCalledTimes(1);
  expect(result.current).toMatchObject({ busy: null, failed: null });
});

test('a scan that could not be read can be tried again', async () => {
  const scan = troubledScan();
  const get = jest.fn(async () => scan).mockRejectedValueOnce(new Error('disk I/O error'));
  const { result } = renderIn({ repository: { get } }, () => useSavedScan(scan.id));
  await waitFor(() => expect(result.current.scan).toBe('unreadable'));

  await act(async () => result.current.retry());

  expect(result.current.scan).toBe(scan);
});
