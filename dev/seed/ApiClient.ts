import { randomUUID } from 'node:crypto';

import { LIMITS } from '../../constants/rules.generated';
import type { ChangeFeed, Invite, Operation, Role, SyncResponse, UserOrganization } from '../../types/api.generated';

type WithoutId<Variant> = Variant extends Operation
  ? Omit<Variant, 'id' | 'createdAt'> & { createdAt?: string }
  : never;

/** An operation without its id. `createdAt` defaults to the current time. */
export type OperationInput = WithoutId<Operation>;

/** Calls the public API from Node, for the seed and for tests. Each method rejects unless the server accepts the call. */
export class ApiClient {
  constructor(
    private readonly apiUrl: string,
    private readonly token?: string,
  ) {}

  async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isForm = body instanceof FormData;
    const response = await fetch(`${this.apiUrl}${path}`, {
      method,
      headers: {
        ...(!isForm && { 'Content-Type': 'application/json' }),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return (response.status === 204 ? undefined : await response.json()) as Result;
  }

  async uploadPhoto(jobId: string, file: Blob, fields: Record<string, string | number>): Promise<void> {
    const form = new FormData();
    for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) form.append(name, String(value));
    form.append('file', file);
    await this.sendRequest('POST', `/jobs/${jobId}/media`, form);
  }

  createOrganization(name: string): Promise<UserOrganization> {
    return this.sendRequest('POST', '/orgs', { name });
  }

  createInvite(orgId: string, role: Role): Promise<Invite> {
    return this.sendRequest('POST', `/orgs/${orgId}/invites`, { role });
  }

  /** Creates an invite, and accepts it as the user of `invitee`. */
  async addMember(orgId: string, invitee: ApiClient, role: Role): Promise<void> {
    const { code } = await this.createInvite(orgId, role);
    await invitee.sendRequest('POST', '/invites/accept', { code });
  }

  getSnapshot(orgId: string): Promise<ChangeFeed> {
    return this.sendRequest('GET', `/orgs/${orgId}/jobs`);
  }

  async applyOperations(orgId: string, inputs: OperationInput[]): Promise<void> {
    for (let offset = 0; offset < inputs.length; offset += LIMITS.MAX_SYNC_OPERATIONS) {
      const operations = inputs
        .slice(offset, offset + LIMITS.MAX_SYNC_OPERATIONS)
        .map((input) => ({ ...input, id: randomUUID(), createdAt: input.createdAt ?? new Date().toISOString() }));
      const { results } = await this.sendRequest<SyncResponse>('POST', '/sync', { orgId, operations });
      const failure = results.find(({ outcome }) => outcome !== 'applied');
      if (failure) throw new Error(`POST /sync did not apply an operation: ${JSON.stringify(failure)}`);
    }
  }
}
