// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.

export const STATUS_TRANSITIONS = {
  "mechanic": {
    "booked": [
      "collected",
      "cancelled"
    ],
    "collected": [
      "in_progress",
      "cancelled"
    ],
    "in_progress": [
      "ready",
      "awaiting_parts",
      "cancelled"
    ],
    "awaiting_parts": [
      "in_progress",
      "cancelled"
    ],
    "ready": [
      "delivered",
      "cancelled"
    ],
    "delivered": [],
    "cancelled": []
  },
  "manager": {
    "booked": [
      "collected",
      "cancelled"
    ],
    "collected": [
      "in_progress",
      "cancelled"
    ],
    "in_progress": [
      "ready",
      "awaiting_parts",
      "cancelled"
    ],
    "awaiting_parts": [
      "in_progress",
      "cancelled"
    ],
    "ready": [
      "delivered",
      "cancelled"
    ],
    "delivered": [
      "in_progress"
    ],
    "cancelled": [
      "in_progress"
    ]
  }
} as const;

export const FINISHED_STATUSES = [
  "delivered",
  "cancelled"
] as const;

export const LIMITS = {
  "MAX_NAME_LENGTH": 200,
  "MAX_PHONE_LENGTH": 50,
  "MAX_EMAIL_LENGTH": 254,
  "MAX_ADDRESS_LENGTH": 300,
  "MAX_SEARCH_LENGTH": 200,
  "MAX_NOTE_LENGTH": 2000,
  "MAX_TEXT_LENGTH": 10000,
  "MIN_PASSWORD_LENGTH": 8,
  "MAX_PASSWORD_LENGTH": 1024,
  "INVITE_CODE_LENGTH": 8,
  "MAX_SERVICE_ITEMS_PER_JOB": 200,
  "MAX_PHOTOS_PER_JOB": 200,
  "MAX_PHOTOS_PER_ACTION": 10,
  "MAX_PHOTO_BYTES": 10485760,
  "MAX_PHOTO_SIDE_PIXELS": 2048,
  "MAX_SYNC_OPERATIONS": 200,
  "MAX_SYNC_BYTES": 2097152,
  "MAX_CACHED_FINISHED_JOBS": 1000,
  "MAX_CUSTOMERS": 25000,
  "MAX_TEMPLATES": 200,
  "MAX_IMPORT_BYTES": 20971520,
  "MAX_IMPORT_ROWS": 25000,
  "MAX_IMPORT_COLUMNS": 500
} as const;

export const EMAIL_PATTERN = "^[^\\s@]+@[^\\s@.]+(\\.[^\\s@.]+)+$" as const;
