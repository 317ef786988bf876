import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { fills, ON_FILL, type Palette, type Tone } from '@/constants/palettes';
import { hardShadow, radius, SHADOW_OFFSET, space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useStacked } from '@/hooks/use-stacked';

import { Icon } from './icon';
import { Target } from './target';
import { Text } from './text';

interface Look {
  fill: string;
  border: string;
  text: string;
  shadow?: string;
}

const looksOf = (p: Palette) =>
  ({
    primary: { fill: p.brand, border: p.brand, text: p.onBrand, shadow: p.brandShadow },
    outline: { fill: p.ground, border: p.brand, text: p.brand },
    quiet: { fill: p.ground, border: p.line, text: p.ink },
    link: { fill: 'transparent', border: 'transparent', text: p.brand },
    inviting: { fill: p.ground, border: p.pass, text: p.pass },
    positive: { fill: fills.green, border: p.ink, text: ON_FILL, shadow: p.ink },
    danger: { fill: fills.red, border: p.ink, text: ON_FILL, shadow: p.ink },
    disabled: { fill: p.panel, border: p.line, text: p.muted },
  }) satisfies Record<string, Look>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: Exclude<keyof ReturnType<typeof looksOf>, 'disabled'>;
  icon?: IconName;
  iconTone?: Tone;
  disabled?: boolean;
  /** For a step on the way, which must not outweigh the screen's own actions. */
  slim?: boolean;
  busy?: boolean;
  /** Read out in place of the label, where the label needs its surroundings to make sense. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, kind = 'primary', icon, iconTone, disabled, busy } = props;
  const palette = usePalette();
  const stacked = useStacked();
  const look: Look = looksOf(palette)[disabled ? 'disabled' : kind];
  const iconColour = iconTone && !disabled ? palette[iconTone] : look.text;

  return (
    <Target
      role="button"
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => props.onPress()}
      style={({ pressed }) => [
        styles.button,
        props.slim && styles.slim,
        kind === 'link' && styles.link,
        { backgroundColor: look.fill, borderColor: look.border },
        look.shadow !== undefined &&
          (pressed ? styles.sunk : { boxShadow: hardShadow(look.shadow) }),
        look.shadow === undefined && pressed && { backgroundColor: palette.brandWash },
        props.style,
      ]}
    >
      {busy && <ActivityIndicator color={look.text} aria-hidden />}
      {icon && !busy && !stacked && <Icon name={icon} size={20} colour={iconColour} />}
      <Text
        variant={props.slim ? 'slimButton' : 'button'}
        centred
        style={[styles.label, { color: look.text }]}
      >
        {label}
      </Text>
    </Target>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: stroke.button,
    borderRadius: radius.control,
  },
  slim: { minHeight: TOUCH_TARGET, borderWidth: stroke.quiet, paddingHorizontal: space.xs },
  link: { minHeight: TOUCH_TARGET, borderWidth: 0, paddingHorizontal: space.sm },
  sunk: { transform: [{ translateX: SHADOW_OFFSET }, { translateY: SHADOW_OFFSET }] },
  label: { flexShrink: 1 },
});
