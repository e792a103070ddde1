import { ApiError } from '../../core/errors.js';
import { type LimitName, LIMITS } from '../../core/rules.js';
import type { Customer } from '../customers/customers.validation.js';
import type { Job } from '../jobs/jobs.validation.js';

export class ConflictError extends ApiError {
  constructor(readonly current: { job: Job } | { customer: Customer }) {
    super('CONFLICT', 'version or baseValues differ from the stored entity');
  }
}

export function matchesBaseValues<Entity extends object>(entity: Entity, baseValues: Partial<Entity>): boolean {
  return Object.entries(baseValues).every(([key, value]) => entity[key as keyof Entity] === value);
}

/** Throws LIMIT_EXCEEDED unless one more entity fits. */
export function requireCapacity(limitName: LimitName, currentCount: number, field: string): void {
  const limit = LIMITS[limitName];
  if (currentCount >= limit) {
    const message = `${field} count ${currentCount + 1} exceeds ${limitName} ${limit}`;
    throw new ApiError('LIMIT_EXCEEDED', message, { field, limit });
  }
}

/** Returns `entity` with `fields` applied. A new address without coordinates clears those of the old address. */
export function mergeFields<Entity extends Job | Customer>(entity: Entity, fields: NoInfer<Partial<Entity>>): Entity {
  const merged = { ...entity, ...fields };
  const hasCoordinates = 'lat' in fields || 'lng' in fields;
  if (merged.address !== entity.address && !hasCoordinates) return { ...merged, lat: null, lng: null };

  if ((merged.lat === null) !== (merged.lng === null)) {
    const field = merged.lat === null ? 'lat' : 'lng';
    throw new ApiError('VALIDATION_FAILED', `${field}: lat and lng must both be set or both be null`, { field });
  }
  return merged;
}
