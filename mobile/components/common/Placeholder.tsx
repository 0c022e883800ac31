import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PaleBird } from '@/assets/brand/PaleBird';
import { scaledStyles, space } from '@/theme';
import { Text } from './Text';

interface Props {
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content would: it is empty, gone or failed to load. */
export function Placeholder({ title, text, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      <PaleBird size={112} />
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      {!!text && (
        <Text color="muted" centered>
          {text}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: size(6),
    paddingHorizontal: size(space.gutter),
    paddingVertical: size(40),
  },
  actions: { gap: size(8), marginTop: size(10) },
}));
