import type { Route } from '../http/route';

export const muteRoutes = (): Route[] => [];
