import type { Route } from '../http/route';

export const bondRoutes = (): Route[] => [];
