import { clamp } from 'es-toolkit/math';
import { Image } from 'expo-image';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayIcon } from '@/assets/icon/media/PlayIcon';
import { Notice } from '@/components/common/Notice';
import { Tappable } from '@/components/common/Tappable';
import { pictureSource } from '@/lib/mediaUri';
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
  const [hasFailed, setHasFailed] = useState(false);
  // As it was when play was pressed, so that the end of its upload doesn't interrupt it.
  const [playing, setPlaying] = useState<Omit<Props, 'posterUri'>>();
  useFocusEffect(useCallback(() => () => setPlaying(undefined), []));

  function play() {
    setPlaying({ uri, trimStart });
    setHasFailed(false);
  }

  function giveUp() {
    setPlaying(undefined);
    setHasFailed(true);
  }

  return (
    <>
      <View style={[styles.frame, { aspectRatio }]}>
        {playing ? (
          <Playback {...playing} onFailure={giveUp} />
        ) : (
          <Tappable aria-label="Play video" onPress={play} style={styles.poster}>
            {!!posterUri && (
              <Image
                accessibilityLabel=""
                source={pictureSource(posterUri)}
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
      {hasFailed && (
        <Notice
          tone="danger"
          text="Couldn’t play this clip. Check your connection and try again."
        />
      )}
    </>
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
