import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { openWatcher } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { scaledStyles } from '@/theme';

export function OwnProfileLink() {
  const styles = useStyles();
  const me = useMe();
  return (
    <Tappable onPress={() => openWatcher(me.id)} style={styles.link}>
      <Avatar profile={me} size={64} />
      <View style={styles.words}>
        <Text variant="heading" color="blue">
          {me.displayName}
        </Text>
        <Text variant="secondary" color="muted">
          View your profile
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  link: { flexDirection: 'row', alignItems: 'center', gap: size(14) },
  words: { flex: 1 },
}));
