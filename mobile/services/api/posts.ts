import { endpoints, LIMITS, type NewPost, type PostChanges } from '@nestwick/contract';
import { call } from './client';

export const getPost = (id: string, signal?: AbortSignal) =>
  call(endpoints.getPost, { params: { id } }, { signal });

export const listMyPosts = (cursor: string | undefined, signal: AbortSignal) =>
  call(endpoints.listMyPosts, { query: { cursor, limit: LIMITS.largestPage } }, { signal });

export const createPost = (body: NewPost, signal: AbortSignal) =>
  call(endpoints.createPost, { body }, { signal });

export const updatePost = (id: string, body: PostChanges, signal: AbortSignal) =>
  call(endpoints.updatePost, { params: { id }, body }, { signal });

export const deletePost = (id: string, signal: AbortSignal) =>
  call(endpoints.deletePost, { params: { id } }, { signal });
