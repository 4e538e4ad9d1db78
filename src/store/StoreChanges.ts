import type { SqlStatement } from '../services/storage/Database';
import type { StoreSchema } from './schema';
import { createRowStatement, createValueStatement } from './storeStatements';
import { type Entity, serializeEntity, type Table } from './Table';

export type TableName = {
  [Name in keyof StoreSchema]: StoreSchema[Name] extends Table<Entity> ? Name : never;
}[keyof StoreSchema];
export type ValueName = Exclude<keyof StoreSchema, TableName>;

export type EntityOf<Name extends TableName> = ReturnType<StoreSchema[Name]['getValue']>[number];
export type ValueOf<Name extends ValueName> = ReturnType<StoreSchema[Name]['getValue']>;

/** The deletions precede the writes. */
export interface TableChanges {
  readonly tableName: TableName;
  readonly deletedIds: readonly string[];
  readonly writtenEntities: readonly Entity[];
}

/** A transaction as data, so that it can be written to the disk before it is applied in memory. */
export interface StoreChanges {
  readonly tables: readonly TableChanges[];
  readonly values: { readonly [Name in ValueName]?: ValueOf<Name> };
  /** For the SQL tables outside TinyBase. */
  readonly statements: readonly SqlStatement[];
}

export function convertChangesToStatements(changes: StoreChanges): SqlStatement[] {
  return [
    ...changes.tables.flatMap(({ tableName, deletedIds, writtenEntities }) => [
      ...deletedIds.map((id) => createRowStatement(tableName, id, undefined)),
      ...writtenEntities.map((entity) =>
        createRowStatement(tableName, entity.id, serializeEntity(entity)),
      ),
    ]),
    ...Object.entries(changes.values).map(([name, value]) => createValueStatement(name, value)),
    ...changes.statements,
  ];
}

/** Omits `changes.statements`, which have no counterpart in memory. */
export function applyChanges(schema: StoreSchema, changes: StoreChanges): void {
  for (const { tableName, deletedIds, writtenEntities } of changes.tables) {
    const table: Table<Entity> = schema[tableName];
    deletedIds.forEach((id) => table.deleteEntity(id));
    writtenEntities.forEach((entity) => table.putEntity(entity));
  }
  for (const [name, value] of Object.entries(changes.values)) {
    const setValue = schema[name as ValueName].setValue as (value: unknown) => void;
    setValue(value);
  }
}
