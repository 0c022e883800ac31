import type { ReportReason } from '@nestwick/contract';

export const REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment',
  disturbance: 'Disturbance to birds',
  illegal: 'Illegal activity',
  spam: 'Spam',
  other: 'Other',
};

export const SUSPENSION = {
  title: 'Your account is suspended',
  text: 'Other watchers can’t see your profile, posts or comments. You can still read your journal, write to support or delete your account.',
};
