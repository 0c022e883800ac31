import { endpoints, type Receipt } from '@nestwick/contract';
import { call } from './client';

export const getEntitlement = (signal: AbortSignal) =>
  call(endpoints.getEntitlement, {}, { signal });

export const sendReceipt = (body: Receipt) => call(endpoints.sendReceipt, { body });
