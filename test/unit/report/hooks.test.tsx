import { NavigationContext } from '@react-navigation/native';
import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';

import { CompareOffer } from '@/components/report/next-steps';
import { themes } from '@/constants/themes';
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

test('a retest of a scan that has since been deleted offers no comparison', async () => {
  render(
    <AppContext value={{ repository: { get: async () => null } }}>
      <NavigationContext value={{}}>
        <ThemeProvider theme={themes.light.paper}>
          <CompareOffer scanIds={['gone', 'retest']} busy={false} />
        </ThemeProvider>
      </NavigationContext>
    </AppContext>,
  );

  expect(await screen.findByText(/earlier scan was deleted/)).toBeTruthy();
  expect(screen.queryByRole('button')).toBeNull();
});
