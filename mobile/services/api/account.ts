import { endpoints, type SupportMessage } from '@nestwick/contract';
import { call } from './client';

export const writeToSupport = (body: SupportMessage) => call(endpoints.writeToSupport, { body });

export const deleteAccount = () => call(endpoints.deleteMe, {});
