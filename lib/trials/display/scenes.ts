export interface Fill {
  name: string;
  /** Top and bottom. */
  colours: [string, string];
}

export interface DisplayScenes {
  fills: { fills: Fill[]; cover?: { index: number; onNext?(): void; onLeave(): void } };
  edges: {
    hit: number[];
    ended?: boolean;
    /** Touches are shares of the screen's width and height. */
    cover?: { secondsLeft: number; onTouch(x: number, y: number): void; onLeave(): void };
  };
  touchPad: { peak: number; onTouches?(count: number): void };
}
