import type { ReportReason } from '@nestwick/contract';
import { accountStore } from '@/lib/storage/accountStore';

interface ReportDraft {
  targetId: string | null;
  reason: ReportReason | null;
  note: string;
}

export const BLANK_REPORT: ReportDraft = { targetId: null, reason: null, note: '' };

/** The last unsent report, so that a sheet swiped shut by accident loses no text. */
export const useReportDraft = accountStore('report-draft', BLANK_REPORT);
