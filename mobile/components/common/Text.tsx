import { mapValues } from 'es-toolkit/object';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, colors, scaledStyles, type TypeName, typeStyles } from '@/theme';

interface Props extends TextProps {
  variant?: TypeName;
  color?: ColorName;
  centered?: boolean;
  /** Digits of equal width, so that a changing number holds still. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  centered,
  tabular,
  style,
  ...rest
}: Props) {
  const variants = useVariants();
  return (
    <NativeText
      style={[
        variants[variant],
        inks[color],
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const useVariants = scaledStyles(({ type }) => mapValues(typeStyles, (_, name) => type(name)));
const inks = StyleSheet.create(mapValues(colors, (color) => ({ color })));
const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
