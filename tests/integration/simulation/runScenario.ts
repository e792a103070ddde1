import { setImmediate } from 'node:timers/promises';

import { type Change, isFlagged, type OutboxEntry } from '../../../domain/outbox/entries';
import type { Device } from '../support/Device';
import { loseRequest } from '../support/faults';
import { buildChanges, buildJobWithCustomer } from './changes';
import { type Action, REQUEST_HANDLERS, type Scenario } from './scenario';

/** Longer than all clock skew of a run together, so it ends every Undo hold. */
const FINAL_DELAY_MS = 100 * 86_400_000;

/** A change that a device stored. */
export interface SavedChange {
  device: Device;
  entry: OutboxEntry;
  /** The first operation id, and that of each Retry. */
  operationIds: Set<string>;
}

/** A device uses a sequence again only after the earlier entry has left its outbox. */
export const findSavedChange = (savedChanges: SavedChange[], device: Device, { sequence }: OutboxEntry) =>
  savedChanges.findLast((saved) => saved.device === device && saved.entry.sequence === sequence)!;

async function saveChanges(device: Device, changes: Change[], savedChanges: SavedChange[]): Promise<void> {
  for (const entry of await device.session.sync.saveChanges(changes)) {
    const { crashSnapshot } = device;
    const isStored =
      !crashSnapshot || Array.from(crashSnapshot.values.values()).some((text) => text.includes(entry.id));
    if (isStored) savedChanges.push({ device, entry, operationIds: new Set([entry.id]) });
  }
}

async function runAction(device: Device, action: Action, text: string, savedChanges: SavedChange[]): Promise<void> {
  const { clock, network } = device.services;
  switch (action.type) {
    case 'save':
      return saveChanges(device, buildChanges(device, action.op, action.choice, text), savedChanges);
    case 'syncNow':
      return void device.session.sync.syncNow();
    case 'goOffline':
      return network.setConnected(false);
    case 'goOnline':
      return network.setConnected(true);
    case 'retryFlagged': {
      for (const entry of device.entries) findSavedChange(savedChanges, device, entry).operationIds.add(entry.id);
      const flaggedEntry = device.entries.find(isFlagged);
      return flaggedEntry && device.session.sync.retryEntry(flaggedEntry);
    }
    case 'advanceTime':
      return clock.advanceTime(action.durationMs);
    case 'scheduleCrash':
      return device.scheduleCrash(action.writeCount);
    case 'skewClock':
      return clock.setTime(clock.getTime() + action.offsetMs);
  }
}

function injectFaults({ network, services }: Device, { handlerNames, isLongPollEnabled }: Scenario['devices'][number]) {
  let isConnected = true;
  let requestCount = 0;
  services.network.onChange((value) => (isConnected = value));
  network.isLongPollEnabled = isLongPollEnabled;
  network.defaultHandler = (request) =>
    isConnected ? REQUEST_HANDLERS[handlerNames[requestCount++ % handlerNames.length]!](request) : loseRequest(request);
}

async function clearFaults(device: Device): Promise<void> {
  device.services.storage.shouldFail = () => false;
  device.network.clearFaults();
  device.network.isLongPollEnabled = false;
  if (device.crashSnapshot) await device.restartApp();
  await device.goOnline();
  await device.advanceTime(FINAL_DELAY_MS);
  await device.syncNow();
}

/** Runs the steps under faults, then lets every device sync without faults. */
export async function runScenario(scenario: Scenario, devices: Device[]): Promise<SavedChange[]> {
  const savedChanges: SavedChange[] = [];
  const syncAll = () => Promise.all(devices.map((device) => device.syncNow()));
  await devices[0]!.waitForSync(saveChanges(devices[0]!, buildJobWithCustomer('first job'), savedChanges));
  await syncAll();
  await Promise.all(devices.map((device) => device.session.store.persistor.flush()));

  devices.forEach((device, index) => injectFaults(device, scenario.devices[index]!));
  for (const [stepIndex, { deviceIndex, action, isConcurrent }] of scenario.steps.entries()) {
    const device = devices[deviceIndex]!;
    if (device.crashSnapshot) await device.restartApp();
    await runAction(device, action, `step ${stepIndex}`, savedChanges);
    await (isConcurrent ? setImmediate() : device.waitForSync());
  }

  await Promise.all(devices.map(clearFaults));
  await syncAll();
  return savedChanges;
}
