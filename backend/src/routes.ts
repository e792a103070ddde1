import type { Route } from './core/route.js';
import { accountRoutes } from './modules/accounts/accounts.routes.js';
import { apiTokenRoutes } from './modules/apiTokens/apiTokens.routes.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { customerImportRoutes } from './modules/customerImport/customerImport.routes.js';
import { customerRoutes } from './modules/customers/customers.routes.js';
import { exportRoutes } from './modules/exports/exports.routes.js';
import { geocodingRoutes } from './modules/geocoding/geocoding.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { historyRoutes } from './modules/history/history.routes.js';
import { inviteRoutes } from './modules/invites/invites.routes.js';
import { jobRoutes } from './modules/jobs/jobs.routes.js';
import { mediaRoutes } from './modules/media/media.routes.js';
import { memberRoutes } from './modules/members/members.routes.js';
import { organizationRoutes } from './modules/organizations/organizations.routes.js';
import { syncRoutes } from './modules/sync/sync.routes.js';

export const routes: Route[] = [
  // Most requests are sync, and Express tries the routes in order.
  ...syncRoutes,
  // Service
  ...healthRoutes,
  // Files. These precede the customer and job routes, whose id parameters also match `export`.
  ...mediaRoutes,
  ...customerImportRoutes,
  ...exportRoutes,
  // Addresses
  ...geocodingRoutes,
  // Accounts and access
  ...authRoutes,
  ...accountRoutes,
  ...organizationRoutes,
  ...memberRoutes,
  ...inviteRoutes,
  ...apiTokenRoutes,
  // Workshop data
  ...historyRoutes,
  ...jobRoutes,
  ...customerRoutes,
];
