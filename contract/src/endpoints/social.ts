import { z } from 'zod';
import { LIMITS } from '../limits';
import { type BondAction, bondListsSchema, bondSchema, watcherSchema } from '../schemas/bond';
import { commentSchema, likesSchema, newCommentSchema } from '../schemas/comment';
import { idParamsSchema, idSchema, lineSchema, pageOf, pageQuerySchema } from '../schemas/common';
import { defineEndpoints } from './endpoint';

const byId = { access: 'active', params: idParamsSchema } as const;
const like = { ...byId, path: '/posts/:id/like', response: likesSchema } as const;
const bondStep = (action: BondAction, summary: string) =>
  ({
    ...byId,
    method: 'post',
    path: `/bonds/:id/${action}`,
    summary,
    response: bondSchema,
  }) as const;

export const socialEndpoints = defineEndpoints({
  likePost: { ...like, method: 'post', summary: 'Like a post' },
  unlikePost: { ...like, method: 'delete', summary: 'Take a like back' },
  listComments: {
    ...byId,
    method: 'get',
    path: '/posts/:id/comments',
    summary: 'A post’s comments and replies, oldest first',
    query: pageQuerySchema,
    response: pageOf(commentSchema),
  },
  createComment: {
    ...byId,
    method: 'post',
    path: '/posts/:id/comments',
    summary: 'Comment, or reply to a comment',
    body: newCommentSchema,
    response: commentSchema,
    creates: true,
  },
  deleteComment: {
    ...byId,
    method: 'delete',
    path: '/comments/:id',
    summary: 'Delete your comment, or one on your post, with its replies',
  },
  listBonds: {
    method: 'get',
    path: '/bonds',
    summary: 'Your requests and bonds',
    access: 'active',
    response: bondListsSchema,
  },
  requestBond: {
    method: 'post',
    path: '/bonds',
    summary: 'Ask a watcher to bond',
    access: 'active',
    body: z.object({ addresseeId: idSchema }),
    response: bondSchema,
    creates: true,
  },
  acceptBond: bondStep('accept', 'Accept a request sent to you'),
  declineBond: bondStep('decline', 'Decline a request sent to you'),
  cancelBond: bondStep('cancel', 'Cancel a request that you sent'),
  removeBond: bondStep('remove', 'End a bond'),
  searchWatchers: {
    method: 'get',
    path: '/profiles',
    summary: 'Watchers by display name',
    access: 'active',
    query: pageQuerySchema.extend({ name: lineSchema('A name', 1, LIMITS.searchText) }),
    response: pageOf(watcherSchema),
  },
  getWatcher: {
    ...byId,
    method: 'get',
    path: '/profiles/:id',
    summary: 'A public profile',
    response: watcherSchema,
  },
});
