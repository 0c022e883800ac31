import { router } from 'expo-router';
import { View } from 'react-native';
import { IntroScene } from '@/assets/brand/IntroScene';
import { Wordmark } from '@/assets/brand/Wordmark';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { scaledStyles, space } from '@/theme';
import { SkyFade } from './SkyFade';

export function IntroScreen() {
  const styles = useStyles();
  return (
    <SkyFade>
      <Screen
        background="clear"
        contentStyle={styles.content}
        footer={<Button label="Continue" onPress={() => router.navigate('/sign-in')} />}
      >
        <IntroScene />
        <View style={styles.words}>
          <Wordmark width={190} />
          <Text role="heading" variant="title" centered>
            Every nest, remembered and kept safe
          </Text>
          <Text color="muted" centered>
            Pin nests and sightings in seconds, even with no signal. Show each one to everyone, or
            only to the friends you bond with.
          </Text>
        </View>
      </Screen>
    </SkyFade>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  content: { justifyContent: 'center', paddingHorizontal: 0, paddingBottom: 0 },
  words: { alignItems: 'center', gap: size(12), paddingHorizontal: size(space.gutter) },
}));
