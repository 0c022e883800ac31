import { endpoints, type MapFilter } from '@nestwick/contract';
import type { Viewer } from '../auth/viewer';
import { route, type Route } from '../http/route';
import type { Context } from '../parts';
import { pageOfPosts } from '../posts/present';
import { listCells } from './cellQueries';
import { type Box, chooseGrid, toBoxes } from './grid';
import { listPostsInBox } from './listQueries';
import { toMarkers } from './markers';

/** A suspended watcher's map holds their own journal and nothing else. */
async function searchBoxes<Row>(
  viewer: Viewer,
  { kind, from }: MapFilter,
  boxes: Box[],
  search: (filter: MapFilter, box: Box) => Promise<Row[]>,
): Promise<Row[]> {
  const isSuspended = viewer.status === 'suspended';
  if (isSuspended && from === 'bonds') return [];
  const filter = { kind, from: isSuspended ? 'mine' : from };
  const found = [];
  for (const box of boxes) found.push(...(await search(filter, box)));
  return found;
}

export const mapRoutes = (context: Context): Route[] => [
  route(endpoints.getMarkers, async ({ viewer, query }) => {
    const grid = chooseGrid(query.bbox, query.width);
    const cells = await searchBoxes(viewer, query, grid.boxes, (filter, box) =>
      listCells(context.pool, viewer.id, filter, box, grid.shift),
    );
    return toMarkers(context, cells, grid.shift, query.bbox);
  }),

  route(endpoints.listPostsInView, ({ viewer, query }) =>
    pageOfPosts(context, query, async (stretch) => {
      const posts = await searchBoxes(viewer, query, toBoxes(query.bbox), (filter, box) =>
        listPostsInBox(context.pool, viewer.id, filter, box, stretch),
      );
      return posts.sort((a, b) => b.seq - a.seq);
    }),
  ),
];
