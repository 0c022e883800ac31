import { clamp } from 'es-toolkit/math';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayIcon } from '@/assets/icon/media/PlayIcon';
import { Tappable } from '@/components/common/Tappable';
import { toastError } from '@/lib/toast';
import { colors, radius, shadows } from '@/theme';
import { Playback } from './Playback';

interface Props {
  uri: string;
  posterUri: string | null;
  /** For a clip that is still on this device, and so not yet cut. */
  trimStart?: number;
}

const WIDEST = 16 / 9;
const TALLEST = 4 / 5;

/** Fetches nothing but the poster until it is asked to play. */
export function VideoPlayer({ uri, posterUri, trimStart }: Props) {
  const [aspectRatio, setAspectRatio] = useState(WIDEST);
  const [playingUri, setPlayingUri] = useState<string>();

  function giveUp() {
    setPlayingUri(undefined);
    toastError('Couldn’t play this clip. Check your connection and try again.');
  }

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {playingUri === uri ? (
        <Playback uri={uri} trimStart={trimStart} onFailure={giveUp} />
      ) : (
        <Tappable aria-label="Play video" onPress={() => setPlayingUri(uri)} style={styles.poster}>
          {!!posterUri && (
            <Image
              alt=""
              source={posterUri}
              onLoad={({ source }) =>
                setAspectRatio(clamp(source.width / source.height, TALLEST, WIDEST))
              }
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={styles.play}>
            <PlayIcon size={28} fill={colors.ink} />
          </View>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.black },
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  play: {
    padding: 16,
    borderRadius: radius.round,
    backgroundColor: colors.frost,
    boxShadow: shadows.floating,
  },
});
