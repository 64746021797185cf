import { accountRoutes } from './account.routes.js';
import { authRoutes } from './auth.routes.js';
import type { Route } from './defineRoute.js';
import { healthRoutes } from './health.routes.js';
import { syncRoutes } from './sync.routes.js';

export const routes: Route[] = [...syncRoutes, ...authRoutes, ...accountRoutes, ...healthRoutes];
