import fc from 'fast-check';

import { failWithServerError, failWithTimeout, loseRequest, loseResponse, repeatRequest } from '../support/faults';
import { sendRequest } from '../support/TestNetwork';
import { CHANGE_OPS } from './changes';

const DEVICE_COUNT = 3;
const DAY_MS = 86_400_000;

export const REQUEST_HANDLERS = {
  sendRequest,
  loseRequest,
  loseResponse,
  repeatRequest,
  failWithServerError,
  failWithTimeout,
};
type HandlerName = keyof typeof REQUEST_HANDLERS;

const opArbitrary = fc.oneof(
  fc.constantFrom(...CHANGE_OPS),
  // The operations that can collide with those of another device.
  fc.constantFrom('job.update', 'status.change', 'customer.update', 'job.create'),
);

const actionArbitrary = fc.oneof(
  { weight: 12, arbitrary: fc.record({ type: fc.constant('save'), op: opArbitrary, choice: fc.nat(59) }) },
  { weight: 5, arbitrary: fc.record({ type: fc.constantFrom('syncNow', 'goOffline', 'goOnline', 'retryFlagged') }) },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('advanceTime'), durationMs: fc.constantFrom(5000, 30_000, 600_000) }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('scheduleCrash'), writeCount: fc.nat(8) }) },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('skewClock'), offsetMs: fc.integer({ min: -DAY_MS, max: DAY_MS }) }),
  },
);

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: actionArbitrary,
  /** When true, the next step starts while this step's requests are in flight. */
  isConcurrent: fc.boolean(),
});

const deviceArbitrary = fc.record({
  isLongPollEnabled: fc.boolean(),
  /** Handles the device's requests, in rotation. */
  handlerNames: fc.array(
    fc.oneof(fc.constant('sendRequest'), fc.constantFrom(...(Object.keys(REQUEST_HANDLERS) as HandlerName[]))),
    { minLength: 7, maxLength: 19 },
  ),
});

export const scenarioArbitrary = fc.record({
  devices: fc.array(deviceArbitrary, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  steps: fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }),
});

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Action = Scenario['steps'][number]['action'];
