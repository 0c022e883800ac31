import { characterCount, tidyText } from '@nestwick/contract';
import { useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors, scaledStyles } from '@/theme';
import { Field } from './Field';
import { useFieldBox } from './fieldBox';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur' | 'maxLength'> {
  label: string;
  value: string;
  /** Counted and not enforced, because cutting pasted text would lose its end. */
  limit?: number;
  error?: string;
}

export function TextField({ label, limit, error, ...input }: Props) {
  const styles = useStyles();
  const { box, focused, invalid } = useFieldBox();
  const [hasFocus, setHasFocus] = useState(false);
  const count = characterCount(tidyText(input.value));
  const counter = limit !== undefined && (
    <Text variant="caption" color={count > limit ? 'danger' : 'muted'} tabular>
      {count}/{limit}
    </Text>
  );
  return (
    <Field label={label} aside={counter} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={[
          box,
          styles.text,
          input.multiline && styles.tall,
          hasFocus && focused,
          !!error && invalid,
        ]}
        {...input}
      />
    </Field>
  );
}

const useStyles = scaledStyles(({ size, type }) => ({
  text: { ...type('body'), color: colors.ink },
  tall: { minHeight: size(112), textAlignVertical: 'top' },
}));
