import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { STAGE_HEIGHT } from './stage';

export const CHART_WIDTH = 300;

/** A picture of time that stretches to the card's width. Zero is half way up its left edge. */
export function Chart({ children }: { children: ReactNode }) {
  const viewBox = `0 ${-STAGE_HEIGHT / 2} ${CHART_WIDTH} ${STAGE_HEIGHT}`;
  return (
    <Svg
      width="100%"
      height={STAGE_HEIGHT}
      viewBox={viewBox}
      preserveAspectRatio="none"
      aria-hidden
    >
      {children}
    </Svg>
  );
}
