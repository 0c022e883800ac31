import type { Visibility } from '@nestwick/contract';
import { View } from 'react-native';
import { TickIcon } from '@/assets/icon/common/TickIcon';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { TONES } from '@/components/common/tones';
import { VISIBILITIES } from '@/components/post/wording';
import { colors, radius, scaledStyles } from '@/theme';

interface Props {
  visibility: Visibility;
  chosen: boolean;
  onChoose: () => void;
}

const WHO = { bonds: 'Friends you bond with', public: 'Every watcher' };

export function AudienceCard({ visibility, chosen, onChoose }: Props) {
  const styles = useStyles();
  const { label, icon: Glyph } = VISIBILITIES[visibility];
  const ink = colors[visibility];
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={() => chosen || onChoose()}
      style={[
        styles.card,
        chosen && { borderColor: ink, backgroundColor: colors[TONES[visibility].tint] },
      ]}
    >
      <View style={styles.icons}>
        <Glyph size={22} color={ink} />
        {chosen && <TickIcon size={20} color={ink} />}
      </View>
      <Text variant="bodyStrong" color={visibility}>
        {label}
      </Text>
      <Text variant="caption" color="muted">
        {WHO[visibility]}
      </Text>
    </Tappable>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  card: {
    flex: 1,
    padding: size(12),
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.hairline,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: size(4) },
}));
