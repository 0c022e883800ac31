import { Checkbox } from 'expo-checkbox';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { colors, radius, scaledStyles, TOUCH_TARGET } from '@/theme';

interface Props {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

const STATEMENT = 'I am 18 or older and in the US';

export function AgeCheckbox({ checked, onChange }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {/* Widens the small box's target to the whole row. Screen readers use the box itself. */}
      <Pressable aria-hidden tabIndex={-1} onPress={() => onChange(!checked)} style={styles.target}>
        <Text variant="bodyStrong">{STATEMENT}</Text>
      </Pressable>
      <Checkbox
        aria-label={STATEMENT}
        value={checked}
        onValueChange={onChange}
        color={colors.blue}
        style={styles.box}
      />
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  row: { justifyContent: 'center' },
  target: {
    minHeight: TOUCH_TARGET,
    padding: size(16),
    paddingLeft: 52,
    borderRadius: radius.field,
    backgroundColor: colors.blueTint,
  },
  box: { position: 'absolute', left: 16, width: 24, height: 24, borderRadius: 6 },
}));
