import { endpoints, type NewComment } from '@nestwick/contract';
import { call } from './client';

export const listComments = (postId: string, cursor: string | undefined, signal: AbortSignal) =>
  call(endpoints.listComments, { params: { id: postId }, query: { cursor } }, { signal });

export const createComment = (postId: string, body: NewComment) =>
  call(endpoints.createComment, { params: { id: postId }, body });

export const deleteComment = (id: string) => call(endpoints.deleteComment, { params: { id } });
