import type { PublicProfile } from '@nestwick/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { openWatcher } from '@/lib/navigation';
import { scaledStyles, TOUCH_TARGET } from '@/theme';

interface Props {
  profile: PublicProfile;
  badge?: ReactNode;
  /** Buttons, which drop to a line of their own where the name needs the room. */
  children: ReactNode;
}

export function WatcherRow({ profile, badge, children }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.row}>
      <Tappable
        accessibilityHint="Opens their profile"
        onPress={() => openWatcher(profile.id)}
        style={styles.person}
      >
        <Avatar profile={profile} size={TOUCH_TARGET} />
        <View style={styles.words}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {profile.displayName}
          </Text>
          {!!profile.bio && (
            <Text variant="secondary" color="muted" numberOfLines={1}>
              {profile.bio}
            </Text>
          )}
          {!!badge && <View style={styles.badge}>{badge}</View>}
        </View>
      </Tappable>
      <View style={styles.buttons}>{children}</View>
    </Card>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: size(8),
    paddingVertical: size(12),
  },
  person: {
    flexGrow: 1,
    flexBasis: size(172),
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(12),
  },
  words: { flex: 1 },
  badge: { flexDirection: 'row', marginTop: size(4) },
  buttons: { flexDirection: 'row', gap: size(8), marginLeft: 'auto' },
}));
