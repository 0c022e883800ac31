import type { ModerationCase } from '@nestwick/contract';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { mediaUri, pictureSource } from '@/lib/mediaUri';
import { colors, radius, scaledStyles } from '@/theme';

interface Props {
  preview: ModerationCase['preview'];
}

export function CasePreview({
  preview: { author, title, text, thumbUrl, photoUrl, videoUrl },
}: Props) {
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState(false);
  const photoUri = photoUrl && mediaUri(photoUrl);
  return (
    <View style={styles.preview}>
      <View style={styles.line}>
        <View style={styles.words}>
          <View style={styles.line}>
            <Avatar profile={author} size={24} />
            <Text variant="secondaryStrong" style={styles.words}>
              {author.displayName}
            </Text>
          </View>
          {!!title && <Text variant="title">{title}</Text>}
        </View>
        {!!thumbUrl && (
          <Tappable aria-label="Enlarge the photo" onPress={() => setEnlarged(true)}>
            <Image
              accessibilityLabel=""
              source={pictureSource(thumbUrl)}
              style={styles.thumbnail}
            />
          </Tappable>
        )}
      </View>
      {!!text && <Text selectable>{text}</Text>}
      {!!videoUrl && <VideoPlayer uri={mediaUri(videoUrl)} posterUri={photoUri} />}
      {enlarged && !!photoUri && <PhotoViewer uri={photoUri} onClose={() => setEnlarged(false)} />}
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  preview: {
    gap: size(8),
    padding: size(12),
    borderRadius: radius.small,
    backgroundColor: colors.canvas,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: size(8) },
  words: { flex: 1, gap: size(6) },
  thumbnail: {
    width: size(72),
    height: size(72),
    borderRadius: radius.small,
    backgroundColor: colors.blueTint,
  },
}));
