import { LIMITS } from '@nestwick/contract';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { formatCount } from '@/lib/format';
import { colors, radius, scaledStyles } from '@/theme';

interface Props {
  postCount: number;
}

export function FreePlanCard({ postCount }: Props) {
  const styles = useStyles();
  const share = postCount / LIMITS.freePosts;
  const used =
    share > 1 ? formatCount(postCount, 'post') : `${postCount} of ${LIMITS.freePosts} posts`;
  return (
    <Card>
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          Free plan
        </Text>
        <Text color="muted">{used} · Photos only</Text>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.used,
            share >= 1 && styles.full,
            { width: `${Math.min(share, 1) * 100}%` },
          ]}
        />
      </View>
    </Card>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.canvas },
  used: { height: size(8), borderRadius: radius.round, backgroundColor: colors.blue },
  full: { backgroundColor: colors.amber },
}));
