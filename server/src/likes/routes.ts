import type { Route } from '../http/route';

export const likeRoutes = (): Route[] => [];
