import { randomUUID } from 'node:crypto';
import { type Comment, endpoints, type NewComment } from '@nestwick/contract';
import { z } from 'zod';
import { type Database, transaction } from '../database/query';
import { readCursor, toPage } from '../http/paging';
import { refuse } from '../http/refusal';
import { route, type Route } from '../http/route';
import { presentPublicProfile } from '../me/publicProfile';
import type { Context } from '../parts';
import { holdVisiblePost } from '../posts/holdVisiblePost';
import { findVisiblePost } from '../posts/queries';
import { holdVisibleComment } from './holdVisibleComment';
import {
  type CommentRow,
  deleteComment,
  insertComment,
  selectComment,
  selectComments,
} from './queries';

const threadKeySchema = z.tuple([z.int(), z.int()]);

export function commentRoutes(context: Context): Route[] {
  const { pool, notifier, now } = context;

  const present = ({ sortKey, ...comment }: CommentRow): Comment => ({
    ...comment,
    author: presentPublicProfile(context, comment.author),
    createdAt: comment.createdAt.toISOString(),
  });

  async function addComment(db: Database, authorId: string, postId: string, sent: NewComment) {
    const { id = randomUUID(), parentId = null, body } = sent;
    const { ownerId } = (await holdVisiblePost(db, authorId, postId)) ?? refuse('noSuchPost');
    if (parentId) {
      const parent = await holdVisibleComment(db, authorId, parentId);
      if (parent.postId !== postId) refuse('noSuchComment', { field: 'parentId' });
      if (parent.parentId) refuse('replyTooDeep');
    }

    const isNew = await insertComment(db, {
      id,
      postId,
      authorId,
      parentId,
      body,
      createdAt: now(),
    });
    const comment = await selectComment(db, authorId, id);
    if (comment?.authorId !== authorId || comment.postId !== postId) refuse('idTaken');
    return { comment, ownerId, isNew };
  }

  return [
    route(endpoints.listComments, async ({ viewer, params, query: { cursor, limit } }) => {
      const after = readCursor(threadKeySchema, cursor) ?? [0, 0];
      if (!(await findVisiblePost(pool, viewer.id, params.id))) refuse('noSuchPost');
      const found = await selectComments(pool, viewer.id, params.id, after, limit + 1);
      return toPage(found, limit, ({ sortKey }) => sortKey, present);
    }),

    route(endpoints.createComment, async ({ viewer, params: { id: postId }, body }) => {
      const { comment, ownerId, isNew } = await transaction(pool, (db) =>
        addComment(db, viewer.id, postId, body),
      );
      if (isNew) {
        await notifier.notify(ownerId, viewer.id, 'comment:new', { postId, commentId: comment.id });
      }
      return present(comment);
    }),

    route(endpoints.deleteComment, ({ viewer, params }) =>
      transaction(pool, async (db) => {
        const { authorId, postOwnerId } = await holdVisibleComment(db, viewer.id, params.id);
        if (viewer.id !== authorId && viewer.id !== postOwnerId) refuse('notYourComment');
        await deleteComment(db, params.id);
      }),
    ),
  ];
}
