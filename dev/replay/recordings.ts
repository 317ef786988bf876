import type { Clip, Vector } from '@/lib/model/hardware';

const COLUMNS = 'ms,ax,ay,az,gx,gy,gz,mx,my,mz';
const CLIP_MS = 100;

export const RECORDED = ['accelerometer', 'gyroscope', 'compass', 'microphone'] as const;

/** What each sensor gave at one moment. */
export interface Moment {
  ms: number;
  heard: Partial<Record<(typeof RECORDED)[number], Vector | Clip>>;
}

function parseCsv(text: string): Moment[] {
  const [header, ...rows] = text.trim().split(/\r?\n/);
  if (header !== COLUMNS) throw new Error(`Its first line must be ${COLUMNS}.`);

  let lastMs = -Infinity;
  return rows.map((row, index) => {
    const cells = row.split(',').map((cell) => (cell.trim() ? Number(cell) : NaN));
    if (cells.length !== 10 || cells.some(Number.isNaN))
      throw new Error(`Line ${index + 2} is not ten numbers.`);
    if (cells[0]! < lastMs) throw new Error(`Line ${index + 2} goes back in time.`);
    lastMs = cells[0]!;

    const from = (at: number) => ({ x: cells[at]!, y: cells[at + 1]!, z: cells[at + 2]! });
    return { ms: lastMs, heard: { accelerometer: from(1), gyroscope: from(4), compass: from(7) } };
  });
}

function chunksOf(wav: Buffer) {
  const chunks = new Map<string, Buffer>();
  if (wav.toString('ascii', 8, 12) !== 'WAVE') return chunks;
  for (let at = 12; at + 8 <= wav.length;) {
    const size = wav.readUInt32LE(at + 4);
    chunks.set(wav.toString('ascii', at, at + 4), wav.subarray(at + 8, at + 8 + size));
    at += 8 + size + (size % 2);
  }
  return chunks;
}

function parseWav(wav: Buffer): Moment[] {
  const chunks = chunksOf(wav);
  const [format, data] = [chunks.get('fmt '), chunks.get('data')];
  if (!data || format?.readUInt16LE(2) !== 1 || format.readUInt16LE(14) !== 16)
    throw new Error('It is not a 16-bit mono WAV file.');

  const sampleRate = format.readUInt32LE(4);
  const all = Int16Array.from({ length: data.length >> 1 }, (_, at) => data.readInt16LE(2 * at));
  const size = Math.round((sampleRate * CLIP_MS) / 1000);
  return Array.from({ length: Math.ceil(all.length / size) }, (_, clip) => {
    const samples = all.slice(clip * size, (clip + 1) * size);
    return { ms: clip * CLIP_MS, heard: { microphone: { samples, sampleRate, channels: 1 } } };
  });
}

export function parseRecording(name: string, bytes: Buffer): Moment[] {
  if (!/\.(csv|wav)$/i.test(name)) throw new Error('Only CSV and WAV files can be replayed.');
  const moments = /csv$/i.test(name) ? parseCsv(bytes.toString()) : parseWav(bytes);
  if (moments.length === 0) throw new Error('It holds no samples.');
  return moments;
}
