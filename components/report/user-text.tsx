import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/ui/text';
import { flattenText } from '@/utils/user-text';

/** A label or note, which never paints outside its own box. Don't nest it in another Text. */
export function UserText({ children, style, ...rest }: TextProps & { children: string }) {
  return (
    <Text style={[styles.boxed, style]} {...rest}>
      {flattenText(children)}
    </Text>
  );
}

const styles = StyleSheet.create({ boxed: { overflow: 'hidden' } });
