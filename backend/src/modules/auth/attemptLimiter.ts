import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit';

import { ApiError } from '../../core/errors.js';

export const FAILURE_WINDOW_MINUTES = 15;
export const MAX_FAILURES_PER_ACCOUNT = 10;
/** A whole shop shares one IP address, so one member's failures must not exhaust this limit. */
export const MAX_FAILURES_PER_ADDRESS = 100;

interface Attempt {
  action: 'sign-in' | 'register' | 'recover' | 'confirm-password' | 'accept-invite';
  /** An email address or a user id. */
  account: string;
  ipAddress: string | undefined;
}

/** Resolves to undefined for an invalid secret. */
type VerifySecret<Result> = () => Promise<Result | undefined>;

/** Counts failed verifications of a secret for each action, by account and by IP address. */
export class AttemptLimiter {
  private readonly store = new MemoryStore();

  constructor() {
    this.store.init({ windowMs: FAILURE_WINDOW_MINUTES * 60_000 } as Options);
  }

  /** Runs `verify`, or throws RATE_LIMITED when the IP address or the account is at its limit. */
  runAttempt<Result>(attempt: Attempt, verify: VerifySecret<Result>): Promise<Result | undefined> {
    const { action, account, ipAddress = '' } = attempt;
    // The address comes first, so that a blocked address cannot add account keys to the store.
    return this.enforceLimit(`${action}/address/${ipKeyGenerator(ipAddress)}`, MAX_FAILURES_PER_ADDRESS, () =>
      this.enforceLimit(`${action}/account/${account}`, MAX_FAILURES_PER_ACCOUNT, verify),
    );
  }

  close(): void {
    this.store.shutdown();
  }

  /** An attempt counts while it runs, so that concurrent attempts cannot exceed `limit`. */
  private async enforceLimit<Result>(key: string, limit: number, verify: VerifySecret<Result>) {
    const { totalHits } = await this.store.increment(key);
    let isFailedAttempt = false;
    try {
      if (totalHits > limit) {
        throw new ApiError('RATE_LIMITED', `${limit} attempts failed in ${FAILURE_WINDOW_MINUTES} minutes`, { limit });
      }
      const result = await verify();
      isFailedAttempt = result === undefined;
      return result;
    } finally {
      if (!isFailedAttempt) await this.store.decrement(key);
    }
  }
}
