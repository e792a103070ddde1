import type { Role } from './types';

export const ROLE_LABELS: Record<Role, string> = { manager: 'Manager', mechanic: 'Mechanic' };
