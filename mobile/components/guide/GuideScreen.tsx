import { LinkRows } from '@/components/common/LinkRows';
import { LegalPage } from '@/components/legal/LegalPage';
import { ADVICE } from './advice';
import { REFERENCES } from './references';

export function GuideScreen() {
  return (
    <LegalPage title="Responsible birding" sections={ADVICE}>
      <LinkRows links={REFERENCES} />
    </LegalPage>
  );
}
