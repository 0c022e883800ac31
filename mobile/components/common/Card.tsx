import { View, type ViewProps } from 'react-native';
import { colors, radius, scaledStyles, space } from '@/theme';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = scaledStyles(({ size }) => ({
  card: {
    gap: size(12),
    padding: size(space.card),
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
