import type { Post } from '@nestwick/contract';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClipIcon } from '@/assets/icon/post/ClipIcon';
import { pictureSource } from '@/lib/mediaUri';
import { hasVideo } from '@/lib/posts/postEdit';
import { colors, radius, scaledStyles } from '@/theme';
import { KINDS } from './wording';

interface Props {
  post: Post;
}

export function Thumbnail({ post }: Props) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { icon: Glyph } = KINDS[post.kind];
  return (
    <View style={styles.frame}>
      {(!post.thumbUrl || post.thumbUrl === failedUrl) && <Glyph size={32} color={colors.sky} />}
      {post.thumbUrl && (
        <Image
          accessibilityLabel=""
          source={pictureSource(post.thumbUrl)}
          recyclingKey={post.id}
          onError={() => setFailedUrl(post.thumbUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasVideo(post) && (
        <View role="img" aria-label="Has a video" style={styles.clip}>
          <ClipIcon size={14} color={colors.surface} />
        </View>
      )}
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  frame: {
    width: size(89),
    height: size(89),
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.blueTint,
  },
  clip: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    padding: 5,
    borderRadius: radius.round,
    backgroundColor: colors.ink,
  },
}));
