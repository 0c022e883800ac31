import { type BondAction, endpoints } from '@nestwick/contract';
import { call } from './client';

export const listBonds = (signal: AbortSignal) => call(endpoints.listBonds, {}, { signal });

export const createBond = (addresseeId: string) =>
  call(endpoints.requestBond, { body: { addresseeId } });

export const stepBond = (id: string, action: BondAction) =>
  call(endpoints[`${action}Bond`], { params: { id } });
