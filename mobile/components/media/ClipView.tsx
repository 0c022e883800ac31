import { useEventListener } from 'expo';
import { VideoView } from 'expo-video';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import type { ClipPlayer } from '@/hooks/useClipPlayer';
import { colors, space } from '@/theme';

interface Props {
  clip: ClipPlayer;
  controls: boolean;
}

/** Fills its parent. */
export function ClipView({ clip: { player, hasLoaded, hasFailed }, controls }: Props) {
  const view = useRef<VideoView>(null);
  const [soundOnly, setSoundOnly] = useState(false);

  // A device with no HEVC decoder reports no error. It has an unsupported track or no width.
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'readyToPlay') return;
    const isUnsupported = player.availableVideoTracks[0]?.isSupported === false;
    setSoundOnly(isUnsupported || view.current?.nativeRef.current?.videoWidth === 0);
  });

  return (
    <>
      <VideoView
        ref={view}
        player={player}
        nativeControls={controls}
        fullscreenOptions={{ enable: true }}
        contentFit="contain"
        // Android's default surface ignores rounded corners and overlapping modals.
        surfaceType="textureView"
        playsInline
        style={styles.video}
      />
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        {!hasLoaded && !hasFailed && (
          <ActivityIndicator aria-label="Loading video" color={colors.surface} />
        )}
        {soundOnly && (
          <Text role="alert" variant="secondary" color="surface" centered>
            This device can play the clip’s sound, but can’t show its picture.
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    pointerEvents: 'none',
  },
});
