import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { CloseIcon } from '@/assets/icon/common/CloseIcon';
import { IconButton } from '@/components/common/IconButton';
import { Overlay } from '@/components/common/Overlay';
import { Text } from '@/components/common/Text';
import { pictureSource } from '@/lib/mediaUri';
import { colors, radius, space } from '@/theme';

interface Props {
  uri: string;
  onClose: () => void;
}

const MOST_ZOOM = 4;

export function PhotoViewer({ uri, onClose }: Props) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Overlay label="Photo" onClose={onClose}>
      <StatusBar style="light" />
      <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={styles.stage}>
        <ResumableZoom extendGestures maxScale={MOST_ZOOM}>
          <Image
            accessibilityLabel="The post’s photo"
            source={pictureSource(uri)}
            contentFit="contain"
            allowDownscaling={false}
            draggable={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setHasFailed(true)}
            style={fitContainer(aspectRatio, room)}
          />
        </ResumableZoom>
      </View>
      <SafeAreaView style={[StyleSheet.absoluteFill, styles.controls]}>
        <IconButton
          icon={CloseIcon}
          label="Close"
          look="floating"
          onPress={onClose}
          style={styles.close}
        />
        <Text variant="secondary" color="surface" centered style={styles.hint}>
          {hasFailed
            ? 'Couldn’t load this photo. Check your connection.'
            : 'Pinch or double-tap to zoom'}
        </Text>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  controls: { justifyContent: 'space-between', padding: space.card, pointerEvents: 'box-none' },
  close: { alignSelf: 'flex-end' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
});
