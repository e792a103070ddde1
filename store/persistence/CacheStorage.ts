import { EntityTable } from '../../domain/entityTable';
import type { Organization } from '../../domain/types';
import type { Workspace } from '../../domain/workspace';
import type { ScopedStorage } from './ScopedStorage';

export const CACHE_KEY_PREFIX = 'cache/';

/** At most 480 KB in UTF-8. */
const MAX_CHUNK_LENGTH = 160_000;

/** A Map or an array of entities. */
type Shard = { values(): Iterable<unknown> };

/** The ids of the values that, joined, are one shard's JSON. */
type ChunkIds = string[];

interface Manifest {
  cursor: string;
  organization: Organization;
  shards: { jobs: ChunkIds[]; customers: ChunkIds[]; members: ChunkIds; templates: ChunkIds };
}

const listChunkIds = ({ shards }: Manifest): string[] => Object.values(shards).flat(2);

/** Never splits a surrogate pair, whose halves would not survive UTF-8 storage. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores one organization's cache. A changed shard is written under new keys, and the manifest, which holds the cursor,
 * is written last, so an interrupted write leaves the previous cache whole. Calls must not overlap.
 */
export class CacheStorage {
  private readonly keyPrefix: string;
  private readonly manifestKey: string;
  private storedWorkspace: Workspace | undefined;
  private storedShards = new Map<Shard, ChunkIds>();

  constructor(
    private readonly storage: ScopedStorage,
    orgId: string,
    private readonly createId: () => string,
  ) {
    this.keyPrefix = `${CACHE_KEY_PREFIX}${orgId}/`;
    this.manifestKey = `${this.keyPrefix}manifest`;
  }

  /** Resolves to undefined when there is no valid manifest, and rejects when a chunk is unreadable. */
  async read(): Promise<Workspace | undefined> {
    const [manifest] = await this.storage.readRecords<Manifest>([this.manifestKey], ({ shards }) => Boolean(shards));
    const chunkKeys = manifest ? listChunkIds(manifest).map(this.getChunkKey) : [];
    await this.removeUnreferencedKeys(new Set([this.manifestKey, ...chunkKeys]));
    if (!manifest) return undefined;

    const chunks = await this.storage.readValues(chunkKeys);
    const chunksByKey = new Map(chunkKeys.map((key, index) => [key, chunks[index]]));
    if (chunks.includes(null)) throw new Error(`a chunk of ${this.manifestKey} is missing`);
    const parseShard = (ids: ChunkIds) => JSON.parse(ids.map((id) => chunksByKey.get(this.getChunkKey(id))).join(''));

    const { cursor, organization, shards } = manifest;
    const workspace: Workspace = {
      cursor,
      organization,
      jobs: EntityTable.fromShards(shards.jobs.map(parseShard)),
      customers: EntityTable.fromShards(shards.customers.map(parseShard)),
      members: parseShard(shards.members),
      templates: parseShard(shards.templates),
      deletedIds: [],
    };
    this.markAsStored(workspace, manifest);
    return workspace;
  }

  async write(workspace: Workspace): Promise<void> {
    if (workspace === this.storedWorkspace) return;
    const newChunks: [string, string][] = [];
    const addChunk = (text: string) => {
      const id = this.createId();
      newChunks.push([this.getChunkKey(id), text]);
      return id;
    };
    const serializeShard = (shard: Shard) =>
      this.storedShards.get(shard) ?? splitIntoChunks(JSON.stringify(Array.from(shard.values()))).map(addChunk);

    const manifest: Manifest = {
      cursor: workspace.cursor,
      organization: workspace.organization,
      shards: {
        jobs: workspace.jobs.shards.map(serializeShard),
        customers: workspace.customers.shards.map(serializeShard),
        members: serializeShard(workspace.members),
        templates: serializeShard(workspace.templates),
      },
    };
    try {
      await this.storage.writeValues(newChunks);
      await this.storage.writeValues([[this.manifestKey, JSON.stringify(manifest)]]);
    } catch (error) {
      // On a full disk, the chunks of repeated failures would take the space that the outbox needs.
      await this.storage.removeValues(newChunks.map(([key]) => key));
      throw error;
    }

    const currentIds = new Set(listChunkIds(manifest));
    const replacedIds = Array.from(this.storedShards.values())
      .flat()
      .filter((id) => !currentIds.has(id));
    this.markAsStored(workspace, manifest);
    await this.storage.removeValues(replacedIds.map(this.getChunkKey));
  }

  async clear(): Promise<void> {
    this.storedWorkspace = undefined;
    this.storedShards.clear();
    await this.storage.removeByPrefix(this.keyPrefix);
  }

  private getChunkKey = (chunkId: string) => this.keyPrefix + chunkId;

  private markAsStored(workspace: Workspace, { shards }: Manifest): void {
    const { jobs, customers, members, templates } = workspace;
    const sources: Shard[] = [...jobs.shards, ...customers.shards, members, templates];
    const chunkIds = [...shards.jobs, ...shards.customers, shards.members, shards.templates];
    this.storedWorkspace = workspace;
    this.storedShards = new Map(sources.map((shard, index) => [shard, chunkIds[index] ?? []]));
  }

  /** Removes the chunks that an interrupted write left behind. */
  private async removeUnreferencedKeys(referencedKeys: Set<string>): Promise<void> {
    const keys = await this.storage.listKeys(this.keyPrefix);
    await this.storage.removeValues(keys.filter((key) => !referencedKeys.has(key)));
  }
}
