export class DamagedScanError extends Error {
  constructor(id: string) {
    super(`The stored scan "${id}" holds something that this app cannot read.`);
  }
}
