import { endpoints } from '@nestwick/contract';
import { authRoutes } from './auth/routes';
import { bondRoutes } from './bonds/routes';
import { commentRoutes } from './comments/routes';
import { rows } from './database/query';
import { deletionRoutes } from './deletion/routes';
import { feedRoutes } from './feed/routes';
import { geoRoutes } from './geo/routes';
import { route, type Route } from './http/route';
import { likeRoutes } from './likes/routes';
import { mapRoutes } from './map/routes';
import { meRoutes } from './me/routes';
import { mediaRoutes } from './media/routes';
import { moderationRoutes } from './moderation/routes';
import { muteRoutes } from './mutes/routes';
import type { Context } from './parts';
import { postRoutes } from './posts/routes';
import { profileRoutes } from './profiles/routes';
import { reportRoutes } from './reports/routes';
import { subscriptionRoutes } from './subscription/routes';
import { supportRoutes } from './support/routes';

const healthRoutes = ({ pool }: Context) => [
  route(endpoints.health, async () => {
    await rows(pool, 'SELECT 1');
    return { status: 'ok' as const };
  }),
];

const resources: ((context: Context) => Route[])[] = [
  healthRoutes,
  // Before the posts, or /posts/:id would take /posts/in-view.
  mapRoutes,
  postRoutes,
  feedRoutes,
  authRoutes,
  meRoutes,
  mediaRoutes,
  geoRoutes,
  subscriptionRoutes,
  bondRoutes,
  profileRoutes,
  likeRoutes,
  commentRoutes,
  muteRoutes,
  reportRoutes,
  moderationRoutes,
  supportRoutes,
  deletionRoutes,
];

export const allRoutes = (context: Context) => resources.flatMap((routesOf) => routesOf(context));
