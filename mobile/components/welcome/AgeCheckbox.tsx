import { Checkbox } from 'expo-checkbox';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { colors, radius, scaledStyles } from '@/theme';

interface Props {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

// The box alone is too small for a thumb and takes no label, so the row is the control.
const DRAWING_ONLY = { 'aria-hidden': true, inert: true };

export function AgeCheckbox({ checked, onChange }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View {...DRAWING_ONLY} style={styles.untouchable}>
        <Checkbox value={checked} color={colors.blue} style={styles.box} />
      </View>
      <Text variant="bodyStrong" style={styles.statement}>
        I am 18 or older and in the US
      </Text>
    </Tappable>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(12),
    padding: size(16),
    borderRadius: radius.field,
    backgroundColor: colors.blueTint,
  },
  untouchable: { pointerEvents: 'none' },
  box: { width: 24, height: 24 },
  statement: { flex: 1 },
}));
