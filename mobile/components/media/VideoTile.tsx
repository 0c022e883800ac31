import { inMegabytes, LIMITS } from '@nestwick/contract';
import { StyleSheet } from 'react-native';
import { ClipIcon } from '@/assets/icon/post/ClipIcon';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useVideoPicker } from '@/hooks/useVideoPicker';
import type { LocalVideo } from '@/services/device/media';
import { EmptyTile } from './EmptyTile';
import { FilledTile } from './FilledTile';
import { SourceChoices } from './SourceChoices';
import { TrimScreen } from './TrimScreen';

interface Props {
  current: { posterUri: string | null; seconds: number | null } | null;
  onPicked: (video: LocalVideo) => void;
  onRemove: () => void;
}

export function VideoTile({ current, onPicked, onRemove }: Props) {
  const { step, open, close, pick, keep } = useVideoPicker(onPicked);
  const untrimmed = step?.untrimmed;
  return (
    <>
      {current ? (
        <FilledTile
          noun="video"
          uri={current.posterUri}
          seconds={current.seconds}
          onReplace={open}
          onRemove={onRemove}
        />
      ) : (
        <EmptyTile icon={ClipIcon} label="Video" action="Add video" tag="Premium" onPress={open} />
      )}
      {step && (
        <Sheet title={current ? 'Replace the video' : 'Add a video'} onClose={close}>
          <Text variant="secondary" color="muted" style={styles.hint}>
            Up to {LIMITS.videoSeconds} seconds and {inMegabytes(LIMITS.videoBytes)} MB, with sound.
            From a longer clip you choose the part to keep.
          </Text>
          {step.problem !== undefined && <Notice tone="danger" text={step.problem} />}
          <SourceChoices cameraTitle="Record a clip" busy={step.busy} onChoose={pick} />
          {untrimmed && (
            <TrimScreen
              clip={untrimmed}
              busy={step.busy}
              onKeep={(start) => keep(untrimmed, start)}
              onCancel={close}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { marginBottom: 8 } });
