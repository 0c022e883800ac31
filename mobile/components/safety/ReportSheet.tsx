import type { ReportTarget } from '@nestwick/contract';
import { Sheet } from '@/components/common/Sheet';
import { ReportForm } from './ReportForm';

interface Props extends ReportTarget {
  onClose: () => void;
  onSent?: () => void;
}

export function ReportSheet({ onClose, onSent = onClose, ...target }: Props) {
  return (
    <Sheet title={`Report ${target.targetType}`} onClose={onClose}>
      <ReportForm target={target} onSent={onSent} />
    </Sheet>
  );
}
