import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { radius } from '@/theme';
import { useFileQuestion } from './askForFile';
import { fetchSamplesAhead, readAsset, SAMPLES, uriOfAsset } from './samples';

const ACCEPTED = { photo: 'image/*,.heic,.heif', video: 'video/mp4,video/quicktime' };
const AFTER_LAUNCH_MS = 1500;

/** Stands in for the phone's camera and library, and for its question about access. */
export function PickerSheet() {
  const question = useFileQuestion();
  const fileInput = useRef<HTMLInputElement>(null);

  useEffect(() => {
    const wait = setTimeout(fetchSamplesAhead, AFTER_LAUNCH_MS);
    return () => clearTimeout(wait);
  }, []);

  if (!question) return null;
  const { kind, source, answer } = question;
  return (
    <Sheet title={`Test ${source}`} onClose={() => answer('cancelled')}>
      <View style={styles.grid}>
        {SAMPLES[kind].map(({ name, note, picture, file }) => (
          <Tappable
            key={name}
            aria-label={`Sample: ${name}`}
            onPress={() => answer(readAsset(file))}
            style={styles.sample}
          >
            <Image accessibilityLabel="" source={uriOfAsset(picture)} style={styles.picture} />
            <Text variant="captionStrong" centered>
              {name}
            </Text>
            {note !== undefined && (
              <Text variant="caption" color="muted" centered>
                {note}
              </Text>
            )}
          </Tappable>
        ))}
      </View>
      <input
        ref={fileInput}
        hidden
        type="file"
        accept={ACCEPTED[kind]}
        onChange={({ target }) => answer(target.files?.[0] ?? 'cancelled')}
      />
      <Button label="Choose a file" onPress={() => fileInput.current?.click()} />
      <Button label={`Deny ${source} access`} look="quiet" small onPress={() => answer('denied')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 8 },
  sample: { flexBasis: '30%', flexGrow: 1 },
  picture: { aspectRatio: 1, marginBottom: 4, borderRadius: radius.small },
});
