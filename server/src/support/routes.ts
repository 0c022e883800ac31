import { endpoints } from '@nestwick/contract';
import { route, type Route } from '../http/route';
import type { Context } from '../parts';
import { insertMessage } from './queries';

export const supportRoutes = ({ pool, now }: Context): Route[] => [
  route(endpoints.writeToSupport, async ({ viewer, body }) => {
    await insertMessage(pool, viewer.id, body, now());
  }),
];
