import { idParamsSchema, pageOf, pageQuerySchema } from '../schemas/common';
import { mapQuerySchema, markerQuerySchema, markersSchema } from '../schemas/map';
import { newPostSchema, postChangesSchema, postSchema } from '../schemas/post';
import { defineEndpoints } from './endpoint';

const postPage = { method: 'get', query: pageQuerySchema, response: pageOf(postSchema) } as const;
const onePost = { path: '/posts/:id', params: idParamsSchema } as const;

export const postEndpoints = defineEndpoints({
  getMarkers: {
    method: 'get',
    path: '/posts',
    summary: 'Every visible post in a region, as a pin or counted in a cluster',
    access: 'member',
    query: markerQuerySchema,
    response: markersSchema,
  },
  listPostsInView: {
    ...postPage,
    path: '/posts/in-view',
    summary: 'Visible posts in a region, last posted first',
    access: 'member',
    query: mapQuerySchema.extend(pageQuerySchema.shape),
  },
  listMyPosts: {
    ...postPage,
    path: '/me/posts',
    summary: 'Your journal, last posted first',
    access: 'member',
  },
  listFeed: {
    ...postPage,
    path: '/feed',
    summary: 'Your bonds’ posts, last posted first',
    access: 'active',
  },
  listWatcherPosts: {
    ...postPage,
    path: '/profiles/:id/posts',
    summary: 'Your own or a bond’s posts; empty for anyone else',
    access: 'member',
    params: idParamsSchema,
  },
  createPost: {
    method: 'post',
    path: '/posts',
    summary: 'Save a post; the same id sent again gives the stored post, unchanged',
    access: 'active',
    body: newPostSchema,
    response: postSchema,
    creates: true,
  },
  getPost: {
    ...onePost,
    method: 'get',
    summary: 'One post',
    access: 'member',
    response: postSchema,
  },
  updatePost: {
    ...onePost,
    method: 'patch',
    summary: 'Change the given fields of your post',
    access: 'active',
    body: postChangesSchema,
    response: postSchema,
  },
  deletePost: {
    ...onePost,
    method: 'delete',
    summary: 'Delete your post. Even after a 404, you can never save under this id again',
    access: 'active',
  },
});
