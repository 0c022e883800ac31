import type { ReactNode } from 'react';
import { View } from 'react-native';
import { scaledStyles } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  /** At the label's far end, such as a count. */
  aside?: ReactNode;
  error?: string;
  children: ReactNode;
}

export function Field({ label, aside, error, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="secondaryStrong">{label}</Text>
        {aside}
      </View>
      {children}
      {!!error && (
        <Text role="alert" variant="secondary" color="danger" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  field: { gap: size(7) },
  labels: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: size(4) },
  error: { paddingHorizontal: size(4) },
}));
