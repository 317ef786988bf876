export class DamagedScanError extends Error {
  constructor(id: string) {
    super(`The stored scan "${id}" holds something that this app cannot read.`);
  }
}

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`The database is at version ${version}, which only a newer Onceover can read.`);
  }
}

export type StorageProblem = 'unreadable' | 'newer' | 'full';

export function problemIn(error: unknown): StorageProblem {
  if (error instanceof NewerDatabaseError) return 'newer';
  // expo-sqlite passes on SQLite's message, but not its code.
  return String(error).includes('disk is full') ? 'full' : 'unreadable';
}
