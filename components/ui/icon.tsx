import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palettes';
import { usePalette } from '@/hooks/use-palette';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For an icon on a fill, which no tone suits. */
  colour?: string;
}

/** Always decoration: the words beside an icon carry its meaning. */
export function Icon({ name, size = 24, tone = 'brand', colour }: IconProps) {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons name={name} size={size} color={colour ?? palette[tone]} aria-hidden />
  );
}
