import type { PublicProfile } from '@nestwick/contract';
import { View } from 'react-native';
import { BackIcon } from '@/assets/icon/common/BackIcon';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { goBack, openWatcher } from '@/lib/navigation';
import { colors, radius, scaledStyles, space, TOUCH_TARGET } from '@/theme';

interface Props {
  author: PublicProfile;
}

export function DetailBar({ author }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <IconButton icon={BackIcon} label="Back" look="ringed" onPress={goBack} />
      <Tappable
        aria-label={`Posted by ${author.displayName}`}
        onPress={() => openWatcher(author.id)}
        style={styles.author}
      >
        <Avatar profile={author} size={32} />
        <Text variant="secondaryStrong" numberOfLines={1} style={styles.name}>
          {author.displayName}
        </Text>
      </Tappable>
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: size(space.card),
    paddingHorizontal: size(space.card),
    paddingVertical: size(12),
  },
  author: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(8),
    paddingLeft: 5,
    paddingRight: size(14),
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
