import type { Route } from '../http/route';

export const profileRoutes = (): Route[] => [];
