import { z } from 'zod';
import { newProfileSchema, profileChangesSchema, profileSchema } from '../schemas/profile';
import { identitySchema, sessionSchema } from '../schemas/session';
import { supportMessageSchema } from '../schemas/support';
import { defineEndpoints } from './endpoint';

export const accountEndpoints = defineEndpoints({
  health: {
    method: 'get',
    path: '/health',
    summary: 'Answers once the database does',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  startSession: {
    method: 'post',
    path: '/auth/session',
    summary: 'Trade a platform identity token for a session',
    access: 'public',
    body: identitySchema,
    response: sessionSchema,
  },
  endSession: {
    method: 'delete',
    path: '/auth/session',
    summary: 'End this session and drop its push token',
    access: 'session',
  },
  createProfile: {
    method: 'post',
    path: '/me',
    summary: 'Finish onboarding',
    access: 'session',
    body: newProfileSchema,
    response: profileSchema,
    creates: true,
  },
  getMe: {
    method: 'get',
    path: '/me',
    summary: 'Your own profile',
    access: 'session',
    response: profileSchema,
  },
  updateMe: {
    method: 'patch',
    path: '/me',
    summary: 'Change your profile or push setting',
    access: 'active',
    body: profileChangesSchema,
    response: profileSchema,
  },
  deleteMe: {
    method: 'delete',
    path: '/me',
    summary: 'Delete your account and all that it holds',
    access: 'session',
  },
  writeToSupport: {
    method: 'post',
    path: '/support',
    summary: 'Send a message to support',
    access: 'session',
    body: supportMessageSchema,
  },
});
