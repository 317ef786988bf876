import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  useWindowDimensions,
} from 'react-native';

import type { Tone } from '@/constants/palettes';
import type { TypeVariant } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useTypeStyle } from '@/hooks/use-type-style';

/** The width of an average heavy capital, as a share of the font size. */
const CAPITAL_WIDTH = 0.82;

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centred?: boolean;
  /** The screen width that is not this text's. It shrinks rather than break a word. */
  fitInset?: number;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  centred,
  fitInset,
  style,
  children,
  ...rest
}: TextProps) {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const typeStyle = useTypeStyle(
    variant,
    fitInset === undefined ? undefined : largestSizeFor(String(children), width - fitInset),
  );

  return (
    <NativeText
      allowFontScaling={false}
      style={[typeStyle, { color: palette[tone] }, centred && { textAlign: 'center' }, style]}
      {...rest}
    >
      {children}
    </NativeText>
  );
}

function largestSizeFor(text: string, room: number) {
  const longestWord = Math.max(...text.split(' ').map((word) => word.length));
  return Math.floor(room / (longestWord * CAPITAL_WIDTH));
}
