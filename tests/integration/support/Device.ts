import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Change } from '../../../domain/outbox/entries';
import { selectJob, selectWorkspace } from '../../../store/selectors';
import { SessionManager } from '../../../store/session/SessionManager';
import { getPhotoFileName } from '../../../store/session/userData';
import { activateOrganization } from '../../../store/slices/account';
import { buildPhotoUpload } from '../../support/builders';
import { createCoreServices } from '../../support/coreServices';
import { MemoryStorage } from '../../support/MemoryStorage';
import { loseRequest } from './faults';
import { sendRequest, TestNetwork } from './TestNetwork';

const PHOTO = new Blob([readFileSync(path.join(__dirname, 'photo.jpg'))], { type: 'image/jpeg' });

/** A phone that runs the app's real session and sync code. Unless noted, a method resolves when sync is idle. */
export class Device {
  readonly network: TestNetwork;
  readonly services;
  manager: SessionManager;
  /** The storage and files at the moment of a crash. Whatever the process does afterwards is discarded. */
  crashSnapshot: { values: Map<string, string>; files: Map<string, Blob> } | undefined;

  constructor(backendUrl: string) {
    this.network = new TestNetwork(backendUrl);
    this.services = createCoreServices();
    const offlineAdapter = this.services.httpAdapter;
    this.services.httpAdapter = (config) => (this.crashSnapshot ? offlineAdapter : this.network.adapter)(config);
    this.manager = new SessionManager(this.services);
  }

  get session() {
    const state = this.manager.getState();
    if (state.status !== 'signedIn') throw new Error(`session status is ${state.status}, expected signedIn`);
    return state.session;
  }

  get state() {
    return this.session.store.getState();
  }

  get entries() {
    return this.state.outbox.entries;
  }

  get notices() {
    return this.state.outbox.notices;
  }

  get workspace() {
    return selectWorkspace(this.state)!;
  }

  getJob(jobId: string) {
    return selectJob(this.state, jobId)!;
  }

  /** Awaits `action`, and then the sync that it starts. */
  async waitForSync<Result>(action?: Result | Promise<Result>): Promise<Result> {
    const result = await action;
    await this.network.waitUntilIdle();
    return result as Result;
  }

  async signIn(token: string, orgId: string) {
    await this.manager.signIn(token);
    await this.switchOrganization(orgId);
  }

  switchOrganization(orgId: string) {
    return this.waitForSync(this.session.store.dispatch(activateOrganization(orgId)));
  }

  saveChanges(...changes: Change[]) {
    return this.waitForSync(this.session.sync.saveChanges(changes));
  }

  /** Stores a photo file, and returns the change that uploads it. */
  capturePhoto(jobId: string, file = PHOTO) {
    const fileName = getPhotoFileName(this.session.credentials.userId, randomUUID());
    this.services.photoFiles.files.set(fileName, file);
    return buildPhotoUpload(jobId, fileName);
  }

  syncNow() {
    return this.waitForSync(this.session.sync.syncNow());
  }

  advanceTime(durationMs: number) {
    return this.waitForSync(this.services.clock.advanceTime(durationMs));
  }

  goOffline(): void {
    this.network.defaultHandler = loseRequest;
    this.services.network.setConnected(false);
  }

  goOnline() {
    this.network.defaultHandler = sendRequest;
    return this.waitForSync(this.services.network.setConnected(true));
  }

  /** Ends the process after `writeCount` more keys are written or removed. `restartApp` starts it again. */
  scheduleCrash(writeCount: number): void {
    const { storage, photoFiles } = this.services;
    let remainingCount = writeCount;
    storage.shouldFail = (operation) => {
      if (operation !== 'read' && remainingCount-- === 0) {
        this.crashSnapshot ??= { values: new Map(storage.values), files: new Map(photoFiles.files) };
      }
      return false;
    };
  }

  async stopApp(): Promise<void> {
    await this.manager.close();
    const { crashSnapshot, services } = this;
    services.storage = new MemoryStorage((crashSnapshot ?? services.storage).values);
    crashSnapshot?.files.forEach((file, fileName) => services.photoFiles.files.set(fileName, file));
    this.crashSnapshot = undefined;
    this.manager = new SessionManager(services);
  }

  startApp() {
    return this.waitForSync(this.manager.restoreSession());
  }

  async restartApp(): Promise<void> {
    await this.stopApp();
    await this.startApp();
  }
}
