import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';
import { stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Ripple } from './ripple';

export const TOKEN_SIZE = 76;

interface TokenProps {
  icon: IconName;
  lit: boolean;
  /** The phone has seen something against its part. */
  flawed?: boolean;
  /** How far a ripple spreads round it, if there is one. */
  ripple?: number | false;
}

/** An icon on a disc, which lights up when its part is at work. */
export function Token({ icon, lit, flawed, ripple }: TokenProps) {
  const palette = usePalette();
  const colours = lit
    ? { backgroundColor: palette.brand, borderColor: palette.brandShadow }
    : { backgroundColor: palette.panel, borderColor: palette.line };

  return (
    <View style={styles.centre}>
      {ripple ? <Ripple size={ripple} /> : null}
      <View style={[styles.centre, styles.disc, colours]}>
        <Icon name={icon} size={40} tone={lit ? 'onBrand' : 'muted'} />
      </View>
      {flawed && (
        <View
          style={[
            styles.centre,
            styles.mark,
            { backgroundColor: palette.highlight, borderColor: palette.warning },
          ]}
        >
          <Icon name="alert" size={20} tone="warning" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: TOKEN_SIZE,
    height: TOKEN_SIZE,
    borderRadius: TOKEN_SIZE / 2,
    borderWidth: stroke.button,
  },
  mark: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: stroke.quiet,
  },
});
