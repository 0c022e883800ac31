import { Header } from '@/components/common/Header';
import { Overlay } from '@/components/common/Overlay';
import { Screen } from '@/components/common/Screen';
import { SpeciesFinder } from './SpeciesFinder';

interface Props {
  initialText: string;
  onChoose: (name: string) => void;
  onClose: () => void;
}

const TITLE = 'Which bird?';

/** Covers the screen while mounted. */
export function SpeciesSearch({ initialText, onChoose, onClose }: Props) {
  return (
    <Overlay label={TITLE} onClose={onClose}>
      <Screen
        background="surface"
        scrolls={false}
        header={<Header title={TITLE} onBack={onClose} />}
      >
        <SpeciesFinder initialText={initialText} onChoose={onChoose} />
      </Screen>
    </Overlay>
  );
}
