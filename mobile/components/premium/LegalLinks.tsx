import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { space, TOUCH_TARGET } from '@/theme';

const PAGES = [
  { path: '/terms', label: 'Terms of Use' },
  { path: '/privacy', label: 'Privacy Policy' },
];

export function LegalLinks() {
  return (
    <View style={styles.links}>
      {PAGES.map(({ path, label }) => (
        <Tappable key={path} role="link" onPress={() => router.navigate(path)} style={styles.link}>
          <Text variant="secondaryStrong" color="blue">
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.gutter,
  },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
