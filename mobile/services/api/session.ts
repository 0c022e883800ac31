import { endpoints, type Identity } from '@nestwick/contract';
import { call } from './client';

export const startSession = (body: Identity) => call(endpoints.startSession, { body });

export const endSession = (token: string) => call(endpoints.endSession, {}, { token });
