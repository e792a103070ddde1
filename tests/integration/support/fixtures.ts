import { setTimeout } from 'node:timers/promises';

import { Workshop } from '../../support/workshop';
import { Device } from './Device';

export const BACKEND_URL = process.env.SHARED_BACKEND_URL!;
export const DATABASE_NAME = process.env.SHARED_DATABASE_NAME!;

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 30_000;

const openDevices: Device[] = [];

afterEach(() => Promise.all(openDevices.splice(0).map((device) => device.waitForSync(device.stopApp()))));

/** Signs `user` in on a new device, and waits for its snapshot. The device is closed after the test. */
export async function openDevice(workshop: Workshop, user = workshop.manager, backendUrl = BACKEND_URL) {
  const device = new Device(backendUrl);
  openDevices.push(device);
  await device.signIn(user.token, workshop.id);
  return device;
}

/** Creates an organization with one job, and opens its manager's device. */
export async function createFixture(jobOptions?: Parameters<Workshop['createJob']>[0], backendUrl = BACKEND_URL) {
  const workshop = await Workshop.create(backendUrl);
  const job = await workshop.createJob(jobOptions);
  return { workshop, job, device: await openDevice(workshop, workshop.manager, backendUrl) };
}

export const listNoteBodies = (job: { notes: { body: string }[] }) => job.notes.map(({ body }) => body).toSorted();

export async function waitUntil(predicate: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) throw new Error(`predicate is still false after ${WAIT_TIMEOUT_MS} ms: ${predicate}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
