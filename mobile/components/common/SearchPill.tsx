import { useRef } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { BackIcon } from '@/assets/icon/common/BackIcon';
import { CloseIcon } from '@/assets/icon/common/CloseIcon';
import { MagnifierIcon } from '@/assets/icon/common/MagnifierIcon';
import { colors, radius, scaledStyles, space, TOUCH_TARGET } from '@/theme';
import { IconButton } from './IconButton';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Turns the magnifier into a button that leaves the search. */
  onBack?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchPill({ label, onBack, style, ...input }: Props) {
  const styles = useStyles();
  const field = useRef<TextInput>(null);

  function clear() {
    input.onChangeText('');
    field.current?.focus();
  }

  return (
    <View style={[styles.pill, style]}>
      <TextInput
        ref={field}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.field, input.value !== '' && styles.clearable]}
        {...input}
      />
      {onBack ? (
        <IconButton
          icon={BackIcon}
          label="Close search"
          color="blue"
          onPress={onBack}
          style={styles.back}
        />
      ) : (
        <View style={styles.magnifier}>
          <MagnifierIcon size={20} color={colors.blue} />
        </View>
      )}
      {input.value !== '' && (
        <IconButton
          icon={CloseIcon}
          label="Clear search"
          color="muted"
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = scaledStyles(({ type }) => ({
  pill: { justifyContent: 'center', borderRadius: radius.field },
  field: {
    // With a line height, iOS sets one line of input off centre.
    fontFamily: type('body').fontFamily,
    fontSize: type('body').fontSize,
    minHeight: TOUCH_TARGET,
    paddingLeft: TOUCH_TARGET,
    paddingRight: space.listInset,
    paddingVertical: 0,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.blue,
    outlineColor: colors.blue,
    backgroundColor: colors.surface,
    color: colors.ink,
  },
  clearable: { paddingRight: TOUCH_TARGET },
  magnifier: { position: 'absolute', left: 14, pointerEvents: 'none' },
  back: { position: 'absolute', left: 0 },
  clear: { position: 'absolute', right: 0 },
}));
