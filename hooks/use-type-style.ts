import { type TextStyle, useWindowDimensions } from 'react-native';

import { fonts, type TypeStyle, typeStyles, type TypeVariant } from '@/constants/tokens';

/**
 * Applies the system's text size here rather than natively, so that a heading can be held to the
 * width that it has. Use it with `allowFontScaling={false}`.
 */
export function useTypeStyle(variant: TypeVariant, maxSize = Infinity): TextStyle {
  const { fontScale } = useWindowDimensions();
  const type: TypeStyle = typeStyles[variant];
  const fontSize = Math.min(maxSize, type.size * Math.min(fontScale, type.maxScale));

  return {
    fontFamily: fonts[type.font],
    fontSize,
    lineHeight: Math.ceil(fontSize * type.leading),
    letterSpacing: type.tracking ?? 0,
    textTransform: type.capitals ? 'uppercase' : 'none',
    ...(type.font === 'black' && { fontVariant: ['tabular-nums'] }),
  };
}
