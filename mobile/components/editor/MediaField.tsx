import type { Post } from '@nestwick/contract';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Field } from '@/components/common/Field';
import { PhotoTile } from '@/components/media/PhotoTile';
import { VideoTile } from '@/components/media/VideoTile';
import { mediaUri } from '@/lib/mediaUri';
import { type Changes, hasPhoto, hasVideo } from '@/lib/posts/postEdit';
import type { PhotoOrigin, PickedPhoto } from '@/services/device/media';
import { scaledStyles } from '@/theme';
import { PhotoOffer } from './PhotoOffer';

interface Props {
  post: Post;
  error?: string;
  onChange: (changes: Changes) => void;
}

export const MediaField = memo(function MediaField({ post, error, onChange }: Props) {
  const styles = useStyles();
  const [origin, setOrigin] = useState<PhotoOrigin>();
  const { thumbUrl, posterUrl, videoSeconds } = post;

  function setPhoto(picked?: PickedPhoto) {
    setOrigin(picked?.origin);
    onChange({ photo: picked?.photo ?? null });
  }

  return (
    <Field label="Photo and video" error={error}>
      <View style={styles.tiles}>
        <PhotoTile
          uri={hasPhoto(post) && thumbUrl ? mediaUri(thumbUrl) : null}
          error={!!error}
          onPicked={setPhoto}
          onRemove={() => setPhoto()}
        />
        <VideoTile
          current={
            hasVideo(post)
              ? { posterUri: posterUrl && mediaUri(posterUrl), seconds: videoSeconds }
              : null
          }
          onPicked={(video) => onChange({ video })}
          onRemove={() => onChange({ video: null })}
        />
      </View>
      {origin && <PhotoOffer origin={origin} post={post} onChange={onChange} />}
    </Field>
  );
});

const useStyles = scaledStyles(({ size }) => ({
  tiles: { flexDirection: 'row', gap: size(8), paddingTop: size(4) },
}));
