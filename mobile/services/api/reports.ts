import { endpoints, type ModerationAction, type NewReport } from '@nestwick/contract';
import { call } from './client';

const RULINGS = {
  dismiss: endpoints.dismissCase,
  hide: endpoints.hideCaseTarget,
  suspend: endpoints.suspendCaseAuthor,
};

export const createReport = (body: NewReport) => call(endpoints.createReport, { body });

export const listCases = (cursor: string | undefined, signal: AbortSignal) =>
  call(endpoints.listModerationCases, { query: { cursor } }, { signal });

export const closeCase = (id: string, action: ModerationAction) =>
  call(RULINGS[action], { params: { id } });
