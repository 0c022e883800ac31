import { CameraIcon } from '@/assets/icon/media/CameraIcon';
import { PictureIcon } from '@/assets/icon/media/PictureIcon';
import { Row } from '@/components/common/Row';
import { Spinner } from '@/components/common/Spinner';
import type { MediaSource } from '@/services/device/media';

interface Props {
  cameraTitle: string;
  busy?: boolean;
  onChoose: (source: MediaSource) => void;
}

/** Its sheet stays open under the picker, because iOS can't present one from a closing modal. */
export function SourceChoices({ cameraTitle, busy, onChoose }: Props) {
  if (busy) return <Spinner />;
  return (
    <>
      <Row icon={CameraIcon} title={cameraTitle} onPress={() => onChoose('camera')} />
      <Row icon={PictureIcon} title="Choose from library" onPress={() => onChoose('library')} />
    </>
  );
}
