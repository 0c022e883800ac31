import type { PublicProfile } from '@nestwick/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { scaledStyles, space } from '@/theme';

interface Props {
  profile: PublicProfile;
  badge?: ReactNode;
  children: ReactNode;
}

export function ProfileCard({ profile, badge, children }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar profile={profile} size={64} />
        <View style={styles.words}>
          <Text role="heading" variant="heading" color="blue">
            {profile.displayName}
          </Text>
          {!!badge && <View style={styles.badge}>{badge}</View>}
        </View>
      </View>
      {!!profile.bio && <Text>{profile.bio}</Text>}
      {children}
    </Card>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  card: { marginBottom: size(space.card) },
  identity: { flexDirection: 'row', alignItems: 'center', gap: size(14) },
  words: { flex: 1, gap: size(4) },
  badge: { flexDirection: 'row' },
}));
