import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Result } from '@/app/result';
import { ScanDetailScreen } from '@/app/scan-detail';
import { DOUBLE_PRESS_MS, PROBE_LIMIT_MS } from '@/constants/limits';
import { themes } from '@/constants/themes';
import { AppContext } from '@/contexts/app-context';
import { useExport } from '@/hooks/use-export';
import { useSavedScan } from '@/hooks/use-saved-scan';
import { buildReport } from '@/lib/report/report';
import { DamagedScanError } from '@/lib/storage/errors';
import { troubledScan } from '@/test/fakes/report-scans';
import { pass, runChecks } from '@/test/fakes/running-app';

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

describe('the screens of a saved scan', () => {
  const navigation = { isFocused: () => true, addListener: () => () => {} };
  const insets = { top: 0, bottom: 0, left: 0, right: 0 };
  const onLeave = jest.fn();
  const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
  let app;

  async function show(shown = <Result scan={app.scan()} onLeave={onLeave} />) {
    render(
      <AppContext value={app}>
        <NavigationContext value={navigation}>
          <SafeAreaInsetsContext value={insets}>
            <ThemeProvider theme={themes.light.paper}>{shown}</ThemeProvider>
          </SafeAreaInsetsContext>
        </NavigationContext>
      </AppContext>,
    );
    await act(() => pass(DOUBLE_PRESS_MS));
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    app = await runChecks(['battery.memory']);
    await app.answer('fail');
    await app.currentScan.save();
  });

  test('a retest leaves it as it was, and Done cannot strand it as it starts', async () => {
    const saved = app.scan();
    await show();
    press('Retest this one');
    press('Done');
    await act(() => pass(PROBE_LIMIT_MS));

    expect(onLeave).not.toHaveBeenCalled();
    expect(app.scan()).toMatchObject({ retestOf: saved.id, mode: 'custom', status: 'in_progress' });
    expect(await app.repository.get(saved.id)).toEqual(saved);
  });

  test('a retest offers no comparison once the earlier scan is gone', async () => {
    await Promise.all([app.runner.start(['battery.memory'], 'gone'), pass(PROBE_LIMIT_MS)]);
    await app.answer('pass');
    await show();

    expect(screen.getByText(/earlier scan was deleted/)).toBeTruthy();
    expect(screen.queryByText('Save and compare')).toBeNull();
  });

  test('a damaged one says so, and can be deleted', async () => {
    const { id } = app.scan();
    const remove = jest.fn();
    app.history.setState({ remove });
    app.repository.get = () => Promise.reject(new DamagedScanError());
    await show(<ScanDetailScreen navigation={{ popTo() {} }} route={{ params: { scanId: id } }} />);
    await act(() => pass(DOUBLE_PRESS_MS));
    press('Delete scan');

    expect(screen.getByText('This scan is damaged')).toBeTruthy();
    expect(remove).toHaveBeenCalledWith(id);
  });
});
