import { accountRoutes } from './account.routes.js';
import { authRoutes } from './auth.routes.js';
import type { Route } from './defineRoute.js';
import { healthRoutes } from './health.routes.js';
import { houseRoutes } from './house.routes.js';
import { mediaRoutes } from './media.routes.js';
import { syncRoutes } from './sync.routes.js';

export const routes: Route[] = [
  ...syncRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...houseRoutes,
  ...mediaRoutes,
  ...healthRoutes,
];
