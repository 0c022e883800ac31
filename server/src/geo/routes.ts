import type { Route } from '../http/route';

export const geoRoutes = (): Route[] => [];
