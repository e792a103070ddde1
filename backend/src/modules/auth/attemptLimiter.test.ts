import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import {
  AttemptLimiter,
  FAILURE_WINDOW_MINUTES,
  MAX_FAILURES_PER_ACCOUNT,
  MAX_FAILURES_PER_ADDRESS,
} from './attemptLimiter.js';

const ATTEMPT = { action: 'sign-in', account: 'alex@example.com', ipAddress: '192.0.2.1' };
const RATE_LIMITED = { code: 'RATE_LIMITED' };

let limiter;
beforeEach(() => {
  vi.useFakeTimers();
  limiter = new AttemptLimiter();
});
afterEach(() => {
  limiter.close();
  vi.useRealTimers();
});

const submitValidSecret = (overrides = {}) => limiter.runAttempt({ ...ATTEMPT, ...overrides }, async () => 'granted');
const submitInvalidSecret = (overrides = {}) => limiter.runAttempt({ ...ATTEMPT, ...overrides }, async () => undefined);

async function repeatCall(callCount, call) {
  for (let index = 0; index < callCount; index++) await Promise.allSettled([call(index)]);
}

test('an account below its limit is allowed', async () => {
  await repeatCall(MAX_FAILURES_PER_ACCOUNT - 1, () => submitInvalidSecret());

  await expect(submitValidSecret()).resolves.toBe('granted');
});

test('an account at its limit is refused from any address', async () => {
  await repeatCall(MAX_FAILURES_PER_ACCOUNT, () => submitInvalidSecret());

  await expect(submitValidSecret({ ipAddress: '192.0.2.2' })).rejects.toMatchObject(RATE_LIMITED);
});

test('an address at its limit is refused for any account', async () => {
  await repeatCall(MAX_FAILURES_PER_ADDRESS, (index) => submitInvalidSecret({ account: `user${index}@example.com` }));

  await expect(submitValidSecret()).rejects.toMatchObject(RATE_LIMITED);
});

test('the addresses of one IPv6 subnet share a limit', async () => {
  await repeatCall(MAX_FAILURES_PER_ADDRESS, (index) =>
    submitInvalidSecret({ account: `user${index}@example.com`, ipAddress: `2001:db8::${index}` }),
  );

  await expect(submitValidSecret({ ipAddress: '2001:db8::ffff' })).rejects.toMatchObject(RATE_LIMITED);
});

test("one account's failures never block another account at the same address", async () => {
  await repeatCall(MAX_FAILURES_PER_ADDRESS, () => submitInvalidSecret());

  await expect(submitValidSecret({ account: 'sam@example.com' })).resolves.toBe('granted');
});

test('failed sign-ins do not block recovery', async () => {
  await repeatCall(MAX_FAILURES_PER_ACCOUNT, () => submitInvalidSecret());

  await expect(submitValidSecret({ action: 'recover' })).resolves.toBe('granted');
});

test('successful attempts do not count', async () => {
  await repeatCall(MAX_FAILURES_PER_ADDRESS, () => submitValidSecret());

  await expect(submitValidSecret()).resolves.toBe('granted');
});

test('server errors do not count', async () => {
  const verify = vi.fn().mockRejectedValue(new Error('connection lost'));
  await repeatCall(MAX_FAILURES_PER_ACCOUNT, () => limiter.runAttempt(ATTEMPT, verify));

  await expect(submitValidSecret()).resolves.toBe('granted');
});

test('exactly the allowed number of concurrent attempts is verified', async () => {
  const verify = vi.fn().mockResolvedValue(undefined);

  await Promise.allSettled(Array.from({ length: 50 }, () => limiter.runAttempt(ATTEMPT, verify)));

  expect(verify).toHaveBeenCalledTimes(MAX_FAILURES_PER_ACCOUNT);
});

test('failures expire after the window', async () => {
  await repeatCall(MAX_FAILURES_PER_ACCOUNT, () => submitInvalidSecret());

  vi.advanceTimersByTime(FAILURE_WINDOW_MINUTES * 60_000);

  await expect(submitValidSecret()).resolves.toBe('granted');
});

test('instances share no state', async () => {
  await repeatCall(MAX_FAILURES_PER_ACCOUNT, () => submitInvalidSecret());

  await expect(new AttemptLimiter().runAttempt(ATTEMPT, async () => 'granted')).resolves.toBe('granted');
});
