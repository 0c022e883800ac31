import { z } from 'zod';
import { idParamsSchema, idSchema, pageOf, pageQuerySchema } from '../schemas/common';
import {
  type ModerationAction,
  moderationCaseSchema,
  muteSchema,
  newReportSchema,
  reportSchema,
} from '../schemas/safety';
import { defineEndpoints } from './endpoint';

const muted = z.object({ mutedId: idSchema });
const ruling = (action: ModerationAction, summary: string) =>
  ({
    method: 'post',
    path: `/moderation/reports/:id/${action}`,
    summary,
    access: 'moderator',
    params: idParamsSchema,
  }) as const;

export const safetyEndpoints = defineEndpoints({
  listMutes: {
    method: 'get',
    path: '/mutes',
    summary: 'The watchers you have muted',
    access: 'active',
    query: pageQuerySchema,
    response: pageOf(muteSchema),
  },
  mute: {
    method: 'post',
    path: '/mutes',
    summary: 'Stop seeing a watcher’s posts and comments',
    access: 'active',
    body: muted,
    response: muteSchema,
    creates: true,
  },
  unmute: {
    method: 'delete',
    path: '/mutes/:mutedId',
    summary: 'See a muted watcher again',
    access: 'active',
    params: muted,
  },
  createReport: {
    method: 'post',
    path: '/reports',
    summary: 'Report a post, a comment or a profile',
    access: 'active',
    body: newReportSchema,
    response: reportSchema,
    creates: true,
  },
  listModerationCases: {
    method: 'get',
    path: '/moderation/reports',
    summary: 'Reported targets, oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: pageOf(moderationCaseSchema),
  },
  dismissCase: ruling('dismiss', 'Close a target’s reports and restore a post that they hid'),
  hideCaseTarget: ruling('hide', 'Hide the reported content'),
  suspendCaseAuthor: ruling('suspend', 'Suspend the author of the reported content'),
});
