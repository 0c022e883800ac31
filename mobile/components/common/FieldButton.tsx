import { View } from 'react-native';
import { ChevronIcon } from '@/assets/icon/common/ChevronIcon';
import type { Icon } from '@/assets/icon/strokeIcon';
import { colors, scaledStyles } from '@/theme';
import { useFieldBox } from './fieldBox';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  /** What a press does, for screen readers. */
  action: string;
  icon: Icon;
  value: string;
  placeholder?: string;
  detail?: string;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like a field and opens a picker. */
export function FieldButton({
  action,
  icon: Glyph,
  value,
  placeholder,
  detail,
  invalid,
  onPress,
}: Props) {
  const styles = useStyles();
  const field = useFieldBox();
  return (
    <Tappable
      aria-label={[action, value, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[field.box, styles.row, invalid && field.invalid]}
    >
      <Glyph size={20} color={colors.blue} />
      <View style={styles.words}>
        <Text color={value ? 'ink' : 'muted'}>{value || placeholder}</Text>
        {!!detail && (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <ChevronIcon size={18} color={colors.muted} />
    </Tappable>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: size(10) },
  words: { flex: 1 },
}));
