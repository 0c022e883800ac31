import { LIMITS } from '@nestwick/contract';
import { View } from 'react-native';
import { PlusIcon } from '@/assets/icon/common/PlusIcon';
import { Glow } from '@/components/common/Glow';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { SuspendedNotice } from '@/components/safety/SuspendedNotice';
import { useIsSuspended } from '@/hooks/useIsSuspended';
import { colors, radius, scaledStyles, space } from '@/theme';

interface Props {
  count: number;
  isPremium: boolean;
  locating: boolean;
  onAdd: () => void;
}

export function JournalHero({ count, isPremium, locating, onAdd }: Props) {
  const styles = useStyles();
  const suspended = useIsSuspended();
  const caption = isPremium
    ? `${count === 1 ? 'post' : 'posts'} in your journal`
    : 'free posts used';
  return (
    <View style={styles.hero}>
      <Glow />
      <View style={styles.content}>
        <View style={styles.words}>
          <Text role="heading" variant="heading" style={styles.heading}>
            My Nests
          </Text>
          <Text variant="count" color="blue">
            {count.toLocaleString('en-US')}
            {!isPremium && (
              <Text variant="title" color="blue">
                {' '}
                of {LIMITS.freePosts}
              </Text>
            )}
          </Text>
          <Text variant="secondary" aria-live="polite">
            {locating ? 'Finding your position…' : caption}
          </Text>
        </View>
        {!suspended && <IconButton look="fab" icon={PlusIcon} label="Add a post" onPress={onAdd} />}
      </View>
      <SuspendedNotice />
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  hero: {
    marginTop: size(space.listInset),
    marginBottom: size(space.listGap),
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: size(space.card),
    paddingTop: size(20),
  },
  words: { flex: 1 },
  heading: { marginBottom: size(14) },
}));
