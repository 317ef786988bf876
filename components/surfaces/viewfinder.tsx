import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { radius, space, stroke } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { usePalette } from '@/hooks/use-palette';

import { Caption } from './stage';
import type { SurfaceProps } from './surface-props';

/** Out to the card's outline. */
const BLEED = stroke.lead - space.lg;

/** Nothing is drawn over the picture, where it could hide a spot. */
export function Viewfinder({ caption, icon }: SurfaceProps<'viewfinder'>) {
  const { phone } = useApp();
  const palette = usePalette();

  return (
    <>
      <View
        role="img"
        aria-label="The camera’s picture"
        style={[
          styles.picture,
          { backgroundColor: palette.panel, marginBottom: caption ? 0 : BLEED },
        ]}
      >
        <Icon name={icon} size={72} tone="line" />
        <View style={StyleSheet.absoluteFill}>
          <phone.Viewfinder />
        </View>
      </View>
      {caption !== undefined && <Caption>{`Showing: ${caption}`}</Caption>}
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    minHeight: 220,
    marginTop: BLEED,
    marginHorizontal: BLEED,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card - stroke.lead,
  },
});
