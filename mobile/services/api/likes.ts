import { endpoints } from '@nestwick/contract';
import { call } from './client';

export const setLike = (id: string, liked: boolean) =>
  call(liked ? endpoints.likePost : endpoints.unlikePost, { params: { id } });
