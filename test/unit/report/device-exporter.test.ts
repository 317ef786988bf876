import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import * as fc from 'fast-check';

import { buildReport } from '@/lib/report/report';
import { sharePdfReport, shareScoreCard } from '@/lib/report/share';
import { troubledScan } from '@/test/fakes/report-scans';

import { capture, print, share } from './native-modules';

// Not imported, because it must load after the native modules.
const { deviceExporter } = jest.requireActual('@/lib/report/native/device-exporter');

const VIEW_TAG = 7;
const PDF = 'Onceover-report-Galaxy-S24-Plus-5-Jan-2027.pdf';
const CARD = 'Onceover-score-card-Galaxy-S24-Plus-5-Jan-2027.png';

const startedAt = new Date(2027, 0, 5, 12).getTime();
const report = buildReport(troubledScan({ deviceModel: 'Galaxy S24+', startedAt }));
const exportPdf = (changes = {}) => sharePdfReport(deviceExporter, { ...report, ...changes });
const exportCard = () => shareScoreCard(deviceExporter, report, VIEW_TAG);

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry.name]));
const cachedFiles = () => filesIn(Paths.cache).sort();
const sharedFile = () => new File(share.mock.lastCall[0]);

/** Both platforms print to a random name in the cache's Print folder. */
function writePrintFile(content) {
  const file = new File(Paths.cache, 'Print', `print-${print.mock.calls.length}.pdf`);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

beforeEach(async () => {
  jest.useRealTimers();
  jest.clearAllMocks();
  await deviceExporter.clear();
  const font = new File(Paths.document, 'font.ttf');
  font.write('a font');
  jest.spyOn(Asset.prototype, 'downloadAsync').mockResolvedValue({ localUri: font.uri });
  print.mockImplementation(async () => ({ uri: writePrintFile('a PDF'), numberOfPages: 3 }));
  capture.mockResolvedValue(btoa('a picture'));
  share.mockResolvedValue(null);
});

test('the PDF is printed on A4 at a fixed text size, with its fonts inside', async () => {
  await exportPdf();

  expect(print).toHaveBeenCalledWith({
    html: expect.stringContaining(`base64,${btoa('a font')}`),
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test.each([
  [PDF, exportPdf, 'a PDF', 'application/pdf'],
  [CARD, exportCard, 'a picture', 'image/png'],
])('%s is shared, and outlives the share sheet', async (name, run, content, mimeType) => {
  await run();

  expect(sharedFile().name).toBe(name);
  expect(sharedFile().textSync()).toBe(content);
  expect(share.mock.lastCall[1]).toMatchObject({ mimeType });
});

test('any model name gives a short, plain file name', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
      async (deviceModel) => {
        await exportPdf({ deviceModel });
        expect(sharedFile().name).toMatch(/^Onceover-report-[A-Za-z0-9-]{0,41}5-Jan-2027\.pdf$/);
      },
    ),
    { numRuns: 15, examples: [['../../SQLite/x'], ['a'.repeat(300)], ['']] },
  );
});

test('only the newest file of each kind is kept, and clearing removes both', async () => {
  await exportPdf({ deviceModel: 'Older phone' });
  await exportCard();
  await exportPdf();
  await exportPdf();
  await exportCard();
  expect(cachedFiles()).toEqual([PDF, CARD]);

  await deviceExporter.clear();
  expect(cachedFiles()).toEqual([]);
});

test.each([
  [
    'Android cannot write, and leaves an empty file',
    async () => {
      writePrintFile('');
      throw Object.assign(new Error('An error occured while writing the PDF data'), {
        code: 'ERR_PDF_WRITE',
      });
    },
    /writing the PDF/,
  ],
  ['iOS resolves with its exception', async () => ({ code: 'ERR_PDF_SAVING' }), /made no PDF/],
  [
    'iOS draws no pages',
    async () => ({ uri: writePrintFile(''), numberOfPages: 0 }),
    /made no PDF/,
  ],
])('nothing is shared when %s, and a retry works', async (_, fault, message) => {
  print.mockImplementationOnce(fault);
  await expect(exportPdf()).rejects.toThrow(message);
  expect(share).not.toHaveBeenCalled();

  await exportPdf();
  expect(cachedFiles()).toEqual([PDF]);
});

test.each([
  ['print', print, exportPdf],
  ['capture', capture, exportCard],
])('a %s that never answers ends as a failure', async (_, native, run) => {
  jest.useFakeTimers();
  native.mockReturnValueOnce(new Promise(() => {}));
  const failure = run().catch((error) => error);
  await jest.advanceTimersByTimeAsync(30_000);

  expect((await failure).name).toBe('TimeoutError');
  expect(share).not.toHaveBeenCalled();
});

test('a failed capture never shares the card before it', async () => {
  await exportCard();
  capture.mockRejectedValueOnce(new Error(`Failed to snapshot view tag ${VIEW_TAG}`));

  await expect(exportCard()).rejects.toThrow('Failed to snapshot');
  expect(share).toHaveBeenCalledTimes(1);
});

test('a share sheet that will not open is a failure', async () => {
  share.mockRejectedValueOnce(new Error('Another share request is being processed now.'));
  await expect(exportPdf()).rejects.toThrow('Another share request');
});
