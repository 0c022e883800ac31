import { endpoints, type NewProfile, type ProfileChanges } from '@nestwick/contract';
import { call } from './client';

export const getMe = () => call(endpoints.getMe, {});

export const createProfile = (body: NewProfile) => call(endpoints.createProfile, { body });

export const updateMe = (body: ProfileChanges) => call(endpoints.updateMe, { body });
