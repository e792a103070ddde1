const SHARD_COUNT = 64;

/** Ids are UUIDs, so their last two hexadecimal digits spread evenly. */
const getShardIndex = (id: string) => parseInt(id.slice(-2), 16) % SHARD_COUNT;

/**
 * An immutable map from id to entity, split into shards. A change copies only the shards that it touches, and the
 * device cache rewrites only the shards whose reference changed.
 */
export class EntityTable<Entity extends { id: string }> {
  private entities: Entity[] | undefined;

  private constructor(readonly shards: readonly ReadonlyMap<string, Entity>[]) {}

  static fromEntities<Entity extends { id: string }>(entities: readonly Entity[]): EntityTable<Entity> {
    return EntityTable.fromShards<Entity>(Array.from({ length: SHARD_COUNT }, () => [])).merge(entities);
  }

  static fromShards<Entity extends { id: string }>(shards: Entity[][]): EntityTable<Entity> {
    return new EntityTable(shards.map((entities) => new Map(entities.map((entity) => [entity.id, entity]))));
  }

  get(id: string): Entity | undefined {
    return this.shards[getShardIndex(id)]?.get(id);
  }

  /** Returns the same array on every call, in no particular order. */
  getAll(): readonly Entity[] {
    this.entities ??= this.shards.flatMap((shard) => Array.from(shard.values()));
    return this.entities;
  }

  /** Returns `this` when there is nothing to add or delete. */
  merge(entities: readonly Entity[], deletedIds: readonly string[] = []): EntityTable<Entity> {
    const copies = new Map<number, Map<string, Entity>>();
    const getWritableShard = (id: string) => {
      const index = getShardIndex(id);
      const shard = copies.get(index) ?? new Map(this.shards[index]);
      copies.set(index, shard);
      return shard;
    };

    for (const entity of entities) getWritableShard(entity.id).set(entity.id, entity);
    for (const id of deletedIds) if (this.get(id)) getWritableShard(id).delete(id);
    if (copies.size === 0) return this;
    return new EntityTable(this.shards.map((shard, index) => copies.get(index) ?? shard));
  }
}
