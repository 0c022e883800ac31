import { clamp } from 'es-toolkit/math';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PaleBird } from '@/assets/brand/PaleBird';
import { Tappable } from '@/components/common/Tappable';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { mediaUri, pictureSource } from '@/lib/mediaUri';
import { colors, radius } from '@/theme';

interface Props {
  photoUrl: string;
  thumbUrl: string | null;
  species: string;
}

const TALLEST = 5 / 6;
const WIDEST = 3 / 2;

export function DetailPhoto({ photoUrl, thumbUrl, species }: Props) {
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [enlarged, setEnlarged] = useState(false);
  const [failed, setFailed] = useState(false);
  return (
    <>
      <Tappable
        aria-label={`Open photo of ${species}`}
        onPress={() => setEnlarged(true)}
        style={[styles.frame, { aspectRatio: aspectRatio ?? 4 / 3 }]}
      >
        {failed && <PaleBird size={112} />}
        {/* The list has already cached the thumbnail, so it shows at once, and offline too. */}
        {thumbUrl && thumbUrl !== photoUrl && (
          <Image
            accessibilityLabel=""
            source={pictureSource(thumbUrl)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Image
          accessibilityLabel=""
          source={pictureSource(photoUrl)}
          onLoad={({ source }) =>
            setAspectRatio(clamp(source.width / source.height, TALLEST, WIDEST))
          }
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </Tappable>
      {enlarged && <PhotoViewer uri={mediaUri(photoUrl)} onClose={() => setEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: colors.blueTint,
  },
});
