import Svg, { Path, Rect } from 'react-native-svg';

import { MARK } from '@/constants/mark';
import { usePalette } from '@/hooks/use-palette';

export function Mark({ size = 48 }: { size?: number }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox={MARK.viewBox} aria-hidden>
      <Rect {...MARK.shadow} fill={palette.brandShadow} />
      <Rect {...MARK.phone} fill={palette.brand} />
      <Path {...MARK.tick} fill="none" stroke={palette.onBrand} />
    </Svg>
  );
}
