import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Icon } from '@/assets/icon/strokeIcon';
import { Text } from '@/components/common/Text';
import { colors, scaledStyles } from '@/theme';

interface Props {
  icon: Icon;
  value: string;
  /** Empty ones are left out. */
  details: (string | false)[];
  action?: ReactNode;
}

export function Fact({ icon: Glyph, value, details, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Glyph size={22} color={colors.amberInk} />
      <View style={styles.words}>
        <Text variant="bodyStrong" selectable>
          {value}
        </Text>
        {details.map(
          (detail) =>
            !!detail && (
              <Text key={detail} variant="secondary" color="muted">
                {detail}
              </Text>
            ),
        )}
      </View>
      {action}
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  fact: { flexDirection: 'row', gap: size(10) },
  words: { flex: 1 },
}));
