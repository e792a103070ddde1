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

/** Counts failed guesses of a secret for each action, by account and by IP address. */
export class AttemptLimiter {
  private readonly store = new MemoryStore();

  constructor() {
    this.store.init({ windowMs: FAILURE_WINDOW_MINUTES * 60_000 } as Options);
  }

  /**
   * Runs `verify`, which resolves to undefined for a wrong guess, or throws RATE_LIMITED.
   * An attempt counts while it runs, so that concurrent guesses cannot exceed a limit.
   */
  async runAttempt<Result>(attempt: Attempt, verify: () => Promise<Result | undefined>): Promise<Result | undefined> {
    const { action, account, ipAddress = '' } = attempt;
    const accountKey = `${action}/account/${account}`;
    const addressKey = `${action}/address/${ipKeyGenerator(ipAddress)}`;
    let isWrongGuess = false;
    try {
      const { totalHits: accountCount } = await this.store.increment(accountKey);
      const { totalHits: addressCount } = await this.store.increment(addressKey);
      if (accountCount > MAX_FAILURES_PER_ACCOUNT || addressCount > MAX_FAILURES_PER_ADDRESS) {
        throw new ApiError('RATE_LIMITED', `too many failed ${action} attempts in ${FAILURE_WINDOW_MINUTES} minutes`);
      }
      const result = await verify();
      isWrongGuess = result === undefined;
      return result;
    } finally {
      if (!isWrongGuess) await Promise.all([this.store.decrement(accountKey), this.store.decrement(addressKey)]);
    }
  }

  close(): void {
    this.store.shutdown();
  }
}
