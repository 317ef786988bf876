import { checkById } from '@/data/checks';
import type { CheckId } from '@/lib/model/check';
import type { Flaw } from '@/lib/model/flaw';
import { blankRecord, type CheckRecord, isEvaluated, wasTried } from '@/lib/model/record';
import type { Scan } from '@/lib/model/scan';

import { OLD_CATALOGUE, type OldScan } from './old-scan';
import { upgradeResult } from './upgrade-result';

const REAR_CAMERA = 'camera.rear';
const NEED_REAR_CAMERA = ['camera.lenses', 'camera.autofocus', 'camera.flash', 'camera.torch'];

/** Names what was not reported, unless it then answered after all. */
function withUnreported(record: CheckRecord, { unreported, results }: OldScan): CheckRecord {
  const own = unreported.filter(({ checkId }) => checkId === record.checkId);
  const parts = { ...record.parts };
  for (const { partId } of own) {
    if (partId)
      parts[partId] = { tried: null, outcome: null, ...parts[partId], presence: 'fitted' };
  }

  const standing = own.filter(({ partId }) =>
    partId ? !wasTried(record, partId) : record.outcome !== 'pass',
  );
  const isWhole = (checkById(record.checkId).parts ?? []).every(
    ({ id }) =>
      parts[id]?.presence === 'unavailable' || standing.some(({ partId }) => partId === id),
  );
  const follows =
    isWhole &&
    NEED_REAR_CAMERA.includes(record.checkId) &&
    unreported.some(({ checkId }) => checkId === REAR_CAMERA);
  const rearCamera = results.find(({ checkId }) => checkId === REAR_CAMERA);
  if (follows && rearCamera?.outcome === 'pass') return record;

  const flaws = (isWhole ? standing.slice(0, 1) : standing).map(({ partId, reason }): Flaw => ({
    kind: 'not_reported',
    seen: reason,
    part: isWhole ? undefined : (partId ?? undefined),
    cause: follows ? REAR_CAMERA : undefined,
  }));
  return { ...record, parts, flaws: [...flaws, ...record.flaws] };
}

/** Says all that the old scan said, and no more. Its scores stay as they were saved. */
export function upgradeScan(old: OldScan): Scan {
  const { results, unreported, ...kept } = old;
  const platform = old.osVersion.startsWith('Android') ? 'android' : 'ios';
  const records = new Map(
    results.map((result) => [result.checkId, upgradeResult(result, platform)]),
  );
  const recordFor = (checkId: CheckId) => records.get(checkId) ?? blankRecord(checkId);

  for (const checkId of new Set(unreported.map(({ checkId }) => checkId))) {
    records.set(checkId, withUnreported(recordFor(checkId), old));
  }

  // Android seldom knows whether it has a face unlock for apps, and format 1 did not keep which.
  const face = recordFor('controls.face');
  if (platform === 'android' && !isEvaluated(face) && face.outcome !== 'unavailable') {
    records.set(face.checkId, { ...face, unsure: face.flaws.length === 0 });
  }

  return {
    ...kept,
    platform,
    retestOf: null,
    catalogue: OLD_CATALOGUE,
    reruns: [],
    records: [...records.values()],
  };
}
