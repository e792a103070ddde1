import { signInUser } from '../../dev/seed/apiUser';
import { saveNoteDraft } from '../../store/slices/drafts';
import { buildNoteCreate } from '../support/builders';
import { Workshop } from '../support/workshop';
import { createResponseHold } from './support/faults';
import { BACKEND_URL, createFixture, listNoteBodies, openDevice } from './support/fixtures';

/** Returns the offline device of a mechanic, with an unsent note and photo. */
async function queueOfflineWork() {
  const workshop = await Workshop.create(BACKEND_URL);
  const job = await workshop.createJob();
  const user = await workshop.addMember('Sam Okafor');
  const device = await openDevice(workshop, user);
  device.goOffline();
  await device.saveChanges(buildNoteCreate(job.id, 'unsent'), device.capturePhoto(job.id));
  return { workshop, job, user, device };
}

test('a stored session opens the cache and the outbox without a server', async () => {
  const { job, device } = await queueOfflineWork();

  await device.restartApp();

  expect(device.getJob(job.id)).toMatchObject({ number: 1, notes: [{ body: 'unsent' }] });
});

test('a draft that is typed just before the session closes is stored', async () => {
  const { job, device } = await createFixture();

  device.session.store.dispatch(saveNoteDraft({ jobId: job.id, draft: { kind: 'internal', body: 'Half a th' } }));
  await device.restartApp();

  expect(device.state.drafts.notesByJobId[job.id]).toMatchObject({ body: 'Half a th' });
});

describe('sign-out', () => {
  test("deletes the user's credentials, outbox, cache and photos, also offline", async () => {
    const { device } = await queueOfflineWork();

    await device.waitForSync(device.manager.signOut());

    expect(device.manager.getState()).toEqual({ status: 'signedOut', hasExpired: false });
    expect(await device.services.credentials.read()).toBeNull();
    expect(device.services.storage.listKeys()).toEqual([]);
    expect(await device.services.photoFiles.listFileNames()).toEqual([]);
  });

  test('revokes the token', async () => {
    const { workshop, device } = await createFixture();

    await device.waitForSync(device.manager.signOut());

    await expect(workshop.getSnapshot()).rejects.toThrow('401');
  });

  test('drops the response of a pull in flight', async () => {
    const { workshop, device } = await createFixture();
    const { holdResponse, releaseResponse } = createResponseHold();
    await workshop.createJob();
    device.network.interceptOnce('pull', holdResponse);
    await device.waitForSync(device.services.push.emitMessage({ orgId: workshop.id }));

    await device.manager.signOut();
    await device.waitForSync(releaseResponse());

    expect(device.services.storage.listKeys()).toEqual([]);
  });
});

describe('a 401', () => {
  async function expireSession() {
    const fixture = await queueOfflineWork();
    await fixture.user.api.sendRequest('DELETE', '/auth/session');
    await fixture.device.goOnline();
    return fixture;
  }

  test('drops the cache and returns to sign-in', async () => {
    const { device } = await expireSession();

    expect(device.manager.getState()).toEqual({ status: 'signedOut', hasExpired: true });
    expect(device.services.storage.listKeys('/cache/')).toEqual([]);
  });

  test('leaves an outbox that the next user neither sees nor sends', async () => {
    const { workshop, job, device } = await expireSession();

    await device.signIn(workshop.manager.token, workshop.id);

    expect(device.entries).toEqual([]);
    expect(await workshop.getJob(job.id)).toMatchObject({ notes: [], media: [] });
  });

  test("leaves an outbox that syncs when its user returns, after another user's sign-out", async () => {
    const { workshop, job, user, device } = await expireSession();
    await device.signIn((await workshop.addMember('Dana Lee')).token, workshop.id);
    await device.manager.signOut();

    await device.signIn((await signInUser(BACKEND_URL, user)).token, workshop.id);

    expect(await workshop.getJob(job.id)).toMatchObject({
      notes: [{ body: 'unsent', authorId: user.id }],
      media: [{ uploaderId: user.id }],
    });
  });
});

describe('an organization switch', () => {
  test('still flushes the outbox of the inactive organization', async () => {
    const { workshop, job, user, device } = await queueOfflineWork();
    const otherWorkshop = await Workshop.create(BACKEND_URL, 'Hill Road Bikes', user);
    await device.switchOrganization(otherWorkshop.id);
    await device.restartApp();

    await device.goOnline();

    expect(device.entries).toEqual([]);
    expect(await workshop.getJob(job.id)).toMatchObject({ notes: [{ body: 'unsent' }], media: [{}] });
  });

  test('never shows the response of a pull in flight', async () => {
    const { workshop, device } = await createFixture();
    const otherWorkshop = await Workshop.create(BACKEND_URL, 'Hill Road Bikes', workshop.manager);
    const otherJob = await otherWorkshop.createJob();
    const { holdResponse, releaseResponse } = createResponseHold();
    await workshop.createJob();
    device.network.interceptOnce('pull', holdResponse);
    await device.waitForSync(device.services.push.emitMessage({ orgId: workshop.id }));

    await device.switchOrganization(otherWorkshop.id);
    await device.waitForSync(releaseResponse());

    expect(device.workspace.jobs.getAll()).toEqual([otherJob]);
  });
});

describe('removal from an organization', () => {
  async function removeMember() {
    const fixture = await queueOfflineWork();
    const { workshop, user, device } = fixture;
    await workshop.manager.api.sendRequest('DELETE', `/orgs/${workshop.id}/members/${user.id}`);
    await device.goOnline();
    return fixture;
  }

  test('removes the organization and its cache', async () => {
    const { device } = await removeMember();

    expect(device.state.account.organizations).toEqual({});
    expect(device.state.caches).toEqual({});
    expect(device.services.storage.listKeys('/cache/')).toEqual([]);
  });

  test('keeps the unsent text and photos, flagged', async () => {
    const { device } = await removeMember();

    await device.restartApp();

    expect(device.entries).toMatchObject([
      { state: 'rejected', lastError: 'NOT_A_MEMBER', payload: { body: 'unsent' } },
      { state: 'rejected', lastError: 'NOT_A_MEMBER', op: 'media.upload' },
    ]);
    expect(await device.services.photoFiles.listFileNames()).toHaveLength(1);
  });

  test('allows Retry after the user joins again', async () => {
    const { workshop, job, user, device } = await removeMember();
    await workshop.manager.api.addMember(workshop.id, user.api, 'mechanic');

    await device.waitForSync(device.session.sync.retryEntry(device.entries[0]));

    expect(listNoteBodies(await workshop.getJob(job.id))).toEqual(['unsent']);
  });
});
