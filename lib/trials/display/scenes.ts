import type { Finger, TouchMap } from './edge-grid';
import type { Line } from './strokes';

export interface Fill {
  name: string;
  /** Top and bottom. */
  colours: [string, string];
  /** From 0 to 1, and full if left out. */
  brightness?: number;
}

export interface GridCover {
  secondsLeft: number;
  trail: Line[];
  /** Takes every finger that is down, whenever one lands, moves or lifts. */
  onFingers(fingers: Finger[]): void;
  onLeave(): void;
}

export interface DisplayScenes {
  /** `seen` is how many of the screens have been shown. */
  fills: {
    fills: Fill[];
    seen: number;
    cover?: { index: number; onNext(): void; onLeave(): void };
  };
  /** `dead` says that the blank edge cells count against the screen. */
  edges: { map: TouchMap; dead?: boolean; cover?: GridCover };
  touchPad: { peak: number; onTouches?(count: number): void };
}
