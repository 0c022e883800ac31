import { LIMITS } from '@nestwick/contract';
import { clamp, round } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackIcon } from '@/assets/icon/common/BackIcon';
import { ChevronIcon } from '@/assets/icon/common/ChevronIcon';
import { PauseIcon } from '@/assets/icon/media/PauseIcon';
import { PlayIcon } from '@/assets/icon/media/PlayIcon';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Overlay } from '@/components/common/Overlay';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { formatSeconds } from '@/lib/media/formatSeconds';
import type { PickedClip } from '@/services/device/media';
import { services } from '@/services/services';
import { colors, radius, space } from '@/theme';
import { ClipView } from './ClipView';
import { Filmstrip } from './Filmstrip';

interface Props {
  clip: PickedClip;
  busy?: boolean;
  onKeep: (trimStart: number) => void;
  onCancel: () => void;
}

export function TrimScreen({ clip, busy, onKeep, onCancel }: Props) {
  const [start, setStart] = useState(0);
  const preview = useClipPlayer(services().files.uriOf(clip.file), start);
  const { player, isPlaying, hasLoaded, hasFailed } = preview;
  const title = `Choose ${LIMITS.videoSeconds} seconds`;
  const moveTo = (seconds: number) =>
    setStart(round(clamp(seconds, 0, clip.seconds - LIMITS.videoSeconds), 1));

  return (
    <Overlay label={title} onClose={onCancel}>
      <Screen
        background="surface"
        header={<Header title={title} onBack={onCancel} />}
        footer={<Button label="Use this part" busy={busy} onPress={() => onKeep(start)} />}
        contentStyle={styles.content}
      >
        <View style={styles.stage}>
          <ClipView clip={preview} controls={false} />
          {hasFailed && (
            <Text color="surface" centered style={styles.failure}>
              This device can’t preview the clip. You can still choose a part.
            </Text>
          )}
          {hasLoaded && (
            <IconButton
              icon={isPlaying ? PauseIcon : PlayIcon}
              label={isPlaying ? 'Pause' : 'Play this part'}
              look="floating"
              onPress={() => (isPlaying ? player.pause() : player.play())}
              style={styles.play}
            />
          )}
        </View>
        <Filmstrip clip={clip} start={start} onMove={moveTo} />
        <View style={styles.nudges}>
          <IconButton
            icon={BackIcon}
            label="One second earlier"
            look="ringed"
            onPress={() => moveTo(start - 1)}
          />
          <View aria-live="polite" style={styles.range}>
            <Text variant="button" centered tabular>
              {formatSeconds(start)} to {formatSeconds(start + LIMITS.videoSeconds)}
            </Text>
            <Text variant="secondary" color="muted" centered>
              of {formatSeconds(clip.seconds)}
            </Text>
          </View>
          <IconButton
            icon={ChevronIcon}
            label="One second later"
            look="ringed"
            onPress={() => moveTo(start + 1)}
          />
        </View>
        <Text variant="secondary" color="muted" centered>
          Drag the frame over the part to keep. The cut may fall a little earlier, so that none of
          its start is lost.
        </Text>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.card },
  stage: {
    flexGrow: 1,
    minHeight: 160,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.black,
  },
  failure: { padding: space.gutter },
  play: { position: 'absolute', bottom: 12, alignSelf: 'center' },
  nudges: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1 },
});
