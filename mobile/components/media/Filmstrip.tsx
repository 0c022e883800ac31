import { LIMITS } from '@nestwick/contract';
import { Image } from 'expo-image';
import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useClipFrames } from '@/hooks/useClipFrames';
import type { PickedClip } from '@/services/device/media';
import { colors } from '@/theme';

interface Props {
  clip: PickedClip;
  start: number;
  onMove: (start: number) => void;
}

/** The whole clip in pictures, under a frame to drag. Screen readers use the buttons below it. */
export function Filmstrip({ clip, start, onMove }: Props) {
  const frames = useClipFrames(clip);
  const [width, setWidth] = useState(1);
  const [grip, setGrip] = useState({ pageX: 0, start });
  const secondsPerPoint = clip.seconds / width;

  function grab({ nativeEvent: { locationX, pageX } }: GestureResponderEvent) {
    const touched = locationX * secondsPerPoint;
    const isOnFrame = touched >= start && touched <= start + LIMITS.videoSeconds;
    const from = isOnFrame ? start : touched - LIMITS.videoSeconds / 2;
    setGrip({ pageX, start: from });
    onMove(from);
  }

  return (
    <View
      aria-hidden
      testID="filmstrip"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={({ nativeEvent }) =>
        onMove(grip.start + (nativeEvent.pageX - grip.pageX) * secondsPerPoint)
      }
      style={styles.strip}
    >
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        {frames.map((uri, index) => (
          <View key={index} style={styles.picture}>
            {uri !== null && <Image accessibilityLabel="" source={uri} style={styles.picture} />}
          </View>
        ))}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        <View style={[styles.dropped, { width: start / secondsPerPoint }]} />
        <View style={[styles.kept, { width: LIMITS.videoSeconds / secondsPerPoint }]} />
        <View style={[styles.dropped, styles.picture]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: 60,
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: colors.blueTint,
    cursor: 'pointer',
    userSelect: 'none',
  },
  layer: { flexDirection: 'row', pointerEvents: 'none' },
  picture: { flex: 1 },
  dropped: { flexShrink: 1, backgroundColor: colors.surface, opacity: 0.65 },
  kept: {
    borderWidth: 3,
    borderLeftWidth: 9,
    borderRightWidth: 9,
    borderRadius: 10,
    borderColor: colors.blue,
  },
});
