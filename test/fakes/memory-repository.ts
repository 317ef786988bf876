import { DEFAULT_PREFS } from '@/lib/model/prefs';
import { summarise } from '@/lib/scan/summary';
import type { Repository } from '@/lib/storage/repository';
import { withoutNonNumbers } from '@/lib/storage/scan-rows';

const copyOf = (value) => JSON.parse(JSON.stringify(value ?? null, withoutNonNumbers));
const newestFirst = (a, b) => b.startedAt - a.startedAt || (a.id < b.id) - (a.id > b.id);

/** Held to the same contract suite as the SQL. */
export function createMemoryRepository(): Repository {
  const scans = new Map();
  const marked = new Set();
  let prefs = DEFAULT_PREFS;
  const inOrder = () => [...scans.values()].filter(({ id }) => !marked.has(id)).sort(newestFirst);

  return {
    async put(scan) {
      scans.set(scan.id, copyOf(scan));
      marked.delete(scan.id);
    },
    get: async (id) => (marked.has(id) ? null : copyOf(scans.get(id))),
    findUnfinished: async () => copyOf(inOrder().find(({ status }) => status === 'in_progress')),
    list: async (after, limit) =>
      inOrder()
        .filter((scan) => scan.status !== 'in_progress' && (!after || newestFirst(after, scan) < 0))
        .slice(0, limit)
        .map(summarise),
    async rename(id, label) {
      if (scans.has(id)) scans.get(id).label = label;
    },
    async markDeleted(id, deleted) {
      if (deleted) marked.add(id);
      else marked.delete(id);
    },
    async remove(id) {
      scans.delete(id);
    },
    async reset() {
      scans.clear();
      prefs = DEFAULT_PREFS;
    },
    readPrefs: async () => copyOf(prefs),
    async writePrefs(next) {
      prefs = copyOf(next);
    },
  };
}
