/** Rules that the app also needs. They are published in openapi.json, and the app's constants are generated from it. */

export const ROLES = ['manager', 'mechanic'] as const;
export type Role = (typeof ROLES)[number];

export const SCOPES = ['mechanic', 'customer', 'all'] as const;
export const NOTE_KINDS = ['internal', 'customer'] as const;

export const JOB_STATUSES = [
  'booked',
  'collected',
  'in_progress',
  'awaiting_parts',
  'ready',
  'delivered',
  'cancelled',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const FINISHED_STATUSES: readonly JobStatus[] = ['delivered', 'cancelled'];

type TransitionTable = Record<JobStatus, readonly JobStatus[]>;

const MECHANIC_TRANSITIONS: TransitionTable = {
  booked: ['collected', 'cancelled'],
  collected: ['in_progress', 'cancelled'],
  in_progress: ['ready', 'awaiting_parts', 'cancelled'],
  awaiting_parts: ['in_progress', 'cancelled'],
  ready: ['delivered', 'cancelled'],
  delivered: [],
  cancelled: [],
};

export const STATUS_TRANSITIONS: Record<Role, TransitionTable> = {
  mechanic: MECHANIC_TRANSITIONS,
  manager: { ...MECHANIC_TRANSITIONS, delivered: ['in_progress'], cancelled: ['in_progress'] },
};

const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  MAX_NAME_LENGTH: 200,
  MAX_PHONE_LENGTH: 50,
  MAX_EMAIL_LENGTH: 254,
  MAX_ADDRESS_LENGTH: 300,
  MAX_SEARCH_LENGTH: 200,
  MAX_NOTE_LENGTH: 2000,
  MAX_TEXT_LENGTH: 10_000,
  MIN_PASSWORD_LENGTH: 8,
  MAX_PASSWORD_LENGTH: 1024,
  INVITE_CODE_LENGTH: 8,
  MAX_SERVICE_ITEMS_PER_JOB: 200,
  MAX_PHOTOS_PER_JOB: 200,
  MAX_PHOTOS_PER_ACTION: 10,
  MAX_PHOTO_BYTES: 10 * MEGABYTE,
  MAX_PHOTO_SIDE_PIXELS: 2048,
  MAX_SYNC_OPERATIONS: 200,
  MAX_SYNC_BYTES: 2 * MEGABYTE,
  MAX_CACHED_FINISHED_JOBS: 1000,
  MAX_CUSTOMERS: 25_000,
  MAX_TEMPLATES: 200,
  MAX_IMPORT_BYTES: 20 * MEGABYTE,
  MAX_IMPORT_ROWS: 25_000,
  MAX_IMPORT_COLUMNS: 500,
} as const;
export type LimitName = keyof typeof LIMITS;

/** Source of a regular expression. It accepts non-ASCII addresses. */
export const EMAIL_PATTERN = '^[^\\s@]+@[^\\s@.]+(\\.[^\\s@.]+)+$';

export const SHARED_RULES = { STATUS_TRANSITIONS, FINISHED_STATUSES, LIMITS, EMAIL_PATTERN };
