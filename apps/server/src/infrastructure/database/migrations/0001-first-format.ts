import type { ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';
import { RECORD_TABLES } from './0001-record-tables';
import { createRecordTable } from './record-table';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const unique = (column: ColumnDefinitionBuilder) => column.notNull().unique();
const partOf = (parent: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(parent).onDelete('cascade');

async function createAccountTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('profiles')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', unique)
    .addColumn('password_hash', 'text')
    .addColumn('plan', 'text', (column) => column.notNull().defaultTo('free'))
    .addColumn('revision', 'bigint', (column) => column.notNull().defaultTo(0))
    .addColumn('ai_consent_at', 'text')
    .addColumn('ai_consent_revoked', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('wrapped_vault_key', 'text')
    .addColumn('key_salt', 'text')
    .addColumn('key_iterations', 'integer')
    .addColumn('key_verifier_hash', 'text')
    .addColumn('created_at', 'text', required)
    .addColumn('deleted_at', 'text')
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('owner_id', 'text', partOf('profiles.id'))
    .addColumn('method', 'text', required)
    .addColumn('signed_in_at', 'text', required)
    .execute();
  await schema.createIndex('sessions_by_owner').on('sessions').column('owner_id').execute();
  await schema
    .createTable('tokens')
    .addColumn('access_hash', 'text', key)
    .addColumn('refresh_hash', 'text', unique)
    .addColumn('parent_hash', 'text', required)
    .addColumn('session_id', 'text', partOf('sessions.id'))
    .addColumn('issued_at', 'text', required)
    .execute();
  await schema.createIndex('tokens_by_session').on('tokens').column('session_id').execute();
  await schema
    .createTable('sign_in_links')
    .addColumn('email', 'text', key)
    .addColumn('token_hash', 'text', unique)
    .addColumn('code_hash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expires_at', 'text', required)
    .execute();
  await schema
    .createTable('rate_limits')
    .addColumn('key', 'text', key)
    .addColumn('count', 'integer', required)
    .addColumn('resets_at', 'text', required)
    .execute();
}

async function createRecordTables(db: Kysely<unknown>) {
  for (const [name, links] of Object.entries(RECORD_TABLES)) {
    await createRecordTable(db, name, links);
  }
  await db.schema
    .createTable('history')
    .addColumn('owner_id', 'text', required)
    .addColumn('entity_id', 'text', required)
    .addColumn('position', 'bigint', required)
    .addColumn('data', 'text', required)
    .addPrimaryKeyConstraint('history_key', ['owner_id', 'entity_id', 'position'])
    .addForeignKeyConstraint(
      'history_entity_id_link',
      ['owner_id', 'entity_id'],
      'entities',
      ['owner_id', 'id'],
      (link) => link.onDelete('cascade'),
    )
    .execute();
  await db.schema
    .createTable('uploads')
    .addColumn('owner_id', 'text', partOf('profiles.id'))
    .addColumn('id', 'text', required)
    .addColumn('storage_path', 'text', required)
    .addColumn('size_bytes', 'integer', required)
    .addColumn('created_at', 'text', required)
    .addColumn('stored_at', 'text')
    .addPrimaryKeyConstraint('uploads_key', ['owner_id', 'id'])
    .execute();
}

export const firstFormat: Migration = {
  async up(db) {
    await createAccountTables(db);
    await createRecordTables(db);
  },
};
