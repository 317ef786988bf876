import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { space, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useTypeStyle } from '@/hooks/use-type-style';
import { fitsLimit, lengthOf } from '@/utils/user-text';

import { Card } from './card';
import { Text } from './text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  /** Longer text is kept and flagged, never cut. The caller refuses it with `fitsLimit`. */
  limit: number;
}

export function TextField({ label, value, limit, ...rest }: TextFieldProps) {
  const palette = usePalette();
  const typeStyle = useTypeStyle('body');
  const [focused, setFocused] = useState(false);
  // Uncontrolled: a dialog's portal delivers each value a commit late, which would undo typing.
  const [initial] = useState(value);
  const fits = fitsLimit(value, limit);
  const borderColor = !fits ? palette.fail : focused ? palette.brand : palette.line;

  return (
    <View style={styles.field}>
      <Card style={[styles.box, { borderColor }]}>
        <Text variant="label" tone="muted" aria-hidden>
          {label}
        </Text>
        <TextInput
          aria-label={label}
          defaultValue={initial}
          allowFontScaling={false}
          placeholderTextColor={palette.muted}
          selectionColor={palette.brand}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[typeStyle, styles.input, rest.multiline && styles.tall, { color: palette.ink }]}
          {...rest}
        />
      </Card>
      <Text variant="small" tone={fits ? 'muted' : 'fail'} role={fits ? undefined : 'alert'}>
        {`${fits ? '' : 'Too long: '}${lengthOf(value.trim())} of ${limit} characters`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { paddingTop: space.sm, paddingBottom: 0 },
  // The box's border shows the focus.
  input: { minHeight: TOUCH_TARGET, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  tall: { minHeight: 2 * TOUCH_TARGET, paddingVertical: space.sm, textAlignVertical: 'top' },
});
