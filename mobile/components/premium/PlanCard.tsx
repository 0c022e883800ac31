import { View } from 'react-native';
import { TickIcon } from '@/assets/icon/common/TickIcon';
import { Badge } from '@/components/common/Badge';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import type { Plan } from '@/lib/premium/plans';
import { colors, radius, scaledStyles } from '@/theme';

interface Props {
  plan: Plan;
  chosen: boolean;
  disabled: boolean;
  onChoose: () => void;
}

export function PlanCard({ plan, chosen, disabled, onChoose }: Props) {
  const styles = useStyles();
  const detail = plan.offer ?? plan.monthlyCost;
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onChoose}
      style={[styles.card, chosen && styles.chosenCard]}
    >
      <View style={[styles.mark, chosen && styles.chosenMark]}>
        {chosen && <TickIcon size={15} color={colors.surface} />}
      </View>
      <View style={styles.words}>
        <View style={styles.name}>
          <Text variant="title">{plan.name}</Text>
          {plan.savingPercent > 0 && <Badge tone="waiting" label={`Save ${plan.savingPercent}%`} />}
        </View>
        {detail !== null && (
          <Text variant="secondary" color={plan.offer ? 'blue' : 'muted'}>
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.price}>
        <Text variant="heading">{plan.price}</Text>
        <Text variant="caption" color="muted">
          {plan.per}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(10),
    padding: size(13),
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  chosenCard: { borderColor: colors.blue, backgroundColor: colors.blueTint },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  chosenMark: { borderColor: colors.blue, backgroundColor: colors.blue },
  words: { flex: 1, gap: size(2) },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: size(8) },
  price: { alignItems: 'flex-end' },
}));
