import { useState } from 'react';
import { CameraIcon } from '@/assets/icon/media/CameraIcon';
import { PictureIcon } from '@/assets/icon/media/PictureIcon';
import { Sheet } from '@/components/common/Sheet';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { MediaSource, PickedPhoto } from '@/services/device/media';
import { EmptyTile } from './EmptyTile';
import { FilledTile } from './FilledTile';
import { SourceChoices } from './SourceChoices';

interface Props {
  uri: string | null;
  error?: boolean;
  onPicked: (picked: PickedPhoto) => void;
  onRemove: () => void;
}

/** Until there is a photo it is two tiles, so that camera and library are each one tap away. */
export function PhotoTile({ uri, error, onPicked, onRemove }: Props) {
  const pick = usePhotoPicker();
  const [pickingFrom, setPickingFrom] = useState<MediaSource | null>(null);
  const [replacing, setReplacing] = useState(false);

  async function choose(source: MediaSource) {
    if (pickingFrom) return;
    setPickingFrom(source);
    const picked = await pick(source);
    setPickingFrom(null);
    if (!picked) return;
    onPicked(picked);
    setReplacing(false);
  }

  if (uri === null) {
    return (
      <>
        <EmptyTile
          icon={CameraIcon}
          label="Camera"
          action="Add photo from camera"
          busy={pickingFrom === 'camera'}
          invalid={error}
          onPress={() => choose('camera')}
        />
        <EmptyTile
          icon={PictureIcon}
          label="Library"
          action="Add photo from library"
          busy={pickingFrom === 'library'}
          invalid={error}
          onPress={() => choose('library')}
        />
      </>
    );
  }
  return (
    <>
      <FilledTile noun="photo" uri={uri} onReplace={() => setReplacing(true)} onRemove={onRemove} />
      {replacing && (
        <Sheet title="Replace the photo" onClose={() => setReplacing(false)}>
          <SourceChoices cameraTitle="Take a photo" busy={!!pickingFrom} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}
