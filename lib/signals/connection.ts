import { clamp } from '@/utils/numbers';

/** A fumbled plug and a charger's handshake can each cost a healthy phone one. */
const TOO_MANY_DROP_OUTS = 3;
/** No hand unplugs and plugs in again faster than this. */
const QUICKEST_HAND_MS = 700;

export interface ConnectionTiming {
  /** How long it must last unbroken. After a drop-out, twice as long. */
  holdMs: number;
  /** A shorter break starts the hold again, but is not counted. */
  shortestBreakMs: number;
  /** Once it has held, a longer break is taken as the user's doing. */
  longestBreakMs: number;
}

/** Follows a plug or a radio. A drop-out is a break that the connection came back from. */
export class Connection {
  /** How much of its time it has now held, from 0 to 1. */
  held = 0;
  hasConnected = false;

  private since?: number;
  private lost?: { at: number; hadHeld: boolean };
  private breaks = 0;
  private onlyBreakWasByHand = false;

  constructor(private readonly timing: ConnectionTiming) {}

  get dropOuts() {
    return this.onlyBreakWasByHand ? 0 : this.breaks;
  }

  get keepsDropping() {
    return this.dropOuts >= TOO_MANY_DROP_OUTS;
  }

  get isSteady() {
    return this.held === 1 && !this.keepsDropping;
  }

  note(connected: boolean, at: number) {
    if (!connected) {
      if (this.since !== undefined) this.lost = { at, hadHeld: this.held === 1 };
      this.since = undefined;
      this.held = 0;
      return;
    }
    if (this.lost) this.countBreak(at - this.lost.at, this.lost.hadHeld);
    this.lost = undefined;
    this.hasConnected = true;
    this.since ??= at;
    this.held = clamp((at - this.since) / this.timing.holdMs / (this.dropOuts > 0 ? 2 : 1));
  }

  /** For a gap that the user made: it counts neither as holding nor as a break. */
  startOver() {
    this.since = this.lost = undefined;
    this.held = 0;
  }

  private countBreak(ms: number, hadHeld: boolean) {
    if (ms < this.timing.shortestBreakMs || (hadHeld && ms > this.timing.longestBreakMs)) return;
    this.onlyBreakWasByHand = this.breaks === 0 && hadHeld && ms >= QUICKEST_HAND_MS;
    this.breaks++;
  }
}
