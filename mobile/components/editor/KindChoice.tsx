import { type PostKind, postKindSchema } from '@nestwick/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { KINDS } from '@/components/post/wording';
import type { Changes } from '@/lib/posts/postEdit';
import { scaledStyles } from '@/theme';

interface Props {
  kind: PostKind;
  onChange: (changes: Changes) => void;
}

export const KindChoice = memo(function KindChoice({ kind: chosen, onChange }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Kind of post" style={styles.choices}>
      {postKindSchema.options.map((kind) => (
        <Chip
          key={kind}
          {...KINDS[kind]}
          chosen={kind === chosen}
          onPress={() => onChange({ kind })}
          style={styles.choice}
        />
      ))}
    </View>
  );
});

const useStyles = scaledStyles(({ size }) => ({
  choices: { flexDirection: 'row', gap: size(8) },
  choice: { flex: 1 },
}));
