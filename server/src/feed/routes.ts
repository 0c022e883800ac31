import { endpoints } from '@nestwick/contract';
import { route, type Route } from '../http/route';
import type { Context } from '../parts';
import { pageOfPosts } from '../posts/present';
import { listFeed } from './queries';

export const feedRoutes = (context: Context): Route[] => [
  route(endpoints.listFeed, ({ viewer, query }) =>
    pageOfPosts(context, query, (stretch) => listFeed(context.pool, viewer.id, stretch)),
  ),
];
