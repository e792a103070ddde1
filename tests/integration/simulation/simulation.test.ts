import fc from 'fast-check';

import { runQuery } from '../../../dev/server/database';
import type { OperationResult } from '../../../types/api.generated';
import { Workshop } from '../../support/workshop';
import { BACKEND_URL, DATABASE_NAME, openDevice } from '../support/fixtures';
import {
  expectConvergence,
  expectLegalTimelines,
  expectNoSilentOverwrite,
  expectOneOutcomePerChange,
  expectSequentialJobNumbers,
} from './invariants';
import { runScenario } from './runScenario';
import { scenarioArbitrary } from './scenario';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 10);
const SEEDS = Array.from({ length: RUN_COUNT }, (_, index) => FIRST_SEED + index);

async function listOperationResults(orgId: string) {
  const rows = await runQuery(DATABASE_NAME, 'SELECT result FROM processed_operations WHERE org_id = $1', [orgId]);
  return (rows as { result: OperationResult }[]).map(({ result }) => result);
}

const syncInvariantsProperty = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
  const workshop = await Workshop.create(BACKEND_URL);
  const users = [
    workshop.manager,
    await workshop.addMember('Dana Lee', 'manager'),
    await workshop.addMember('Sam Okafor'),
  ];
  const devices = await Promise.all(users.map((user) => openDevice(workshop, user)));

  const savedChanges = await runScenario(scenario, devices);

  const snapshot = await workshop.getSnapshot();
  const run = { devices, savedChanges, snapshot, operationResults: await listOperationResults(workshop.id) };
  expectConvergence(run);
  expectOneOutcomePerChange(run);
  expectNoSilentOverwrite(run);
  expectLegalTimelines(run);
  expectSequentialJobNumbers(run);
});

// A seed fixes the steps and faults but not the order of concurrent requests, which makes shrinking unreliable.
test.each(SEEDS)('three devices lose, repeat and silently overwrite nothing with seed %i', (seed) =>
  fc.assert(syncInvariantsProperty, { seed, numRuns: 1, unbiased: true, endOnFailure: true }),
);
