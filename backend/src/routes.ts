import type { Route } from './core/route.js';
import { accountRoutes } from './modules/accounts/accounts.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { mediaRoutes } from './modules/media/media.routes.js';
import { organizationRoutes } from './modules/organizations/organizations.routes.js';
import { syncRoutes } from './modules/sync/sync.routes.js';

export const routes: Route[] = [
  // Service
  ...healthRoutes,
  // Files
  ...mediaRoutes,
  // Accounts and access
  ...accountRoutes,
  ...organizationRoutes,
  // Workshop data
  ...syncRoutes,
];
