import { randomUUID } from 'node:crypto';
import { endpoints, type PageQuery } from '@nestwick/contract';
import type { Viewer } from '../auth/viewer';
import { refuse } from '../http/refusal';
import { route, type Route } from '../http/route';
import type { Context } from '../parts';
import { pageOfPosts, presentPost } from './present';
import { findVisiblePost, listJournal } from './queries';
import { createPost, deletePost, editPost } from './write';

export function postRoutes(context: Context): Route[] {
  const { pool } = context;

  const show = async (viewer: Viewer, id: string) =>
    presentPost(context, (await findVisiblePost(pool, viewer.id, id)) ?? refuse('noSuchPost'));

  const refuseAsNotOwn = async (viewer: Viewer, id: string) =>
    refuse((await findVisiblePost(pool, viewer.id, id)) ? 'notYourPost' : 'noSuchPost');

  const journal = (viewer: Viewer, ownerId: string, query: PageQuery) =>
    pageOfPosts(context, query, (stretch) => listJournal(pool, viewer.id, ownerId, stretch));

  return [
    route(endpoints.getPost, ({ viewer, params }) => show(viewer, params.id)),

    route(endpoints.listMyPosts, ({ viewer, query }) => journal(viewer, viewer.id, query)),

    route(endpoints.listWatcherPosts, ({ viewer, params, query }) =>
      journal(viewer, params.id, query),
    ),

    route(endpoints.createPost, async ({ viewer, body: { id = randomUUID(), ...fields } }) =>
      presentPost(context, await createPost(context, viewer.id, id, fields)),
    ),

    route(endpoints.updatePost, async ({ viewer, params: { id }, body }) => {
      if (!(await editPost(context, viewer.id, id, body))) await refuseAsNotOwn(viewer, id);
      return show(viewer, id);
    }),

    route(endpoints.deletePost, async ({ viewer, params: { id } }) => {
      if (!(await deletePost(context, viewer.id, id))) await refuseAsNotOwn(viewer, id);
    }),
  ];
}
