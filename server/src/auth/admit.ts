import type { Access } from '@nestwick/contract';
import type { RequestHandler } from 'express';
import { refuse } from '../http/refusal';
import type { Context } from '../parts';
import { findViewer } from './sessions';
import type { Viewer } from './viewer';

type SignedInAccess = Exclude<Access, 'public'>;

function checkAccess(viewer: Viewer, access: SignedInAccess) {
  if (access === 'session') return;
  if (!viewer.onboarded) refuse('profileRequired');
  if (access === 'member') return;
  if (viewer.status === 'suspended') refuse('suspended');
  if (access === 'moderator' && viewer.role !== 'moderator') refuse('moderatorsOnly');
}

/** Leaves the session's viewer in `response.locals`, or refuses. */
export const admit =
  (context: Context, access: SignedInAccess): RequestHandler =>
  async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const viewer = (token && (await findViewer(context, token))) || refuse('signedOut');
    checkAccess(viewer, access);
    response.locals.viewer = viewer;
    next();
  };
