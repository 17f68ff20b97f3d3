import type { ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const owner = (column: ColumnDefinitionBuilder) => column.notNull().references('accounts.id');

async function createFirstTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('used_bytes', 'bigint', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('account_id', 'text', owner)
    .addColumn('used_at', 'bigint', required)
    .execute();
  await schema
    .createTable('sign_ins')
    .addColumn('link_hash', 'text', key)
    .addColumn('code_hash', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('challenge', 'text', required)
    .addColumn('tries_left', 'integer', required)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await schema
    .createTable('revisions')
    .addColumn('account_id', 'text', owner)
    .addColumn('seq', 'bigint', required)
    .addColumn('entry_id', 'text', required)
    .addColumn('rev', 'text', required)
    .addColumn('anchor', 'text', required)
    .addColumn('version', 'bigint', required)
    .addColumn('name', 'text', required)
    .addColumn('parent_id', 'text')
    .addColumn('format', 'text', required)
    .addColumn('deleted', 'integer', required)
    .addColumn('aside', 'integer', required)
    .addColumn('head', 'integer', required)
    .addColumn('expired', 'integer', required)
    .addColumn('size', 'bigint', required)
    .addColumn('updated_at', 'bigint', required)
    .addColumn('superseded_at', 'bigint')
    .addColumn('parts', 'text', required)
    .addPrimaryKeyConstraint('revisions_key', ['account_id', 'seq'])
    .addUniqueConstraint('revisions_rev', ['account_id', 'entry_id', 'rev'])
    .execute();
  await schema
    .createTable('blobs')
    .addColumn('account_id', 'text', owner)
    .addColumn('hash', 'text', required)
    .addColumn('size', 'bigint', required)
    .addColumn('stored_at', 'bigint', required)
    .addPrimaryKeyConstraint('blobs_key', ['account_id', 'hash'])
    .execute();

  const indexes = [
    ['sessions', 'account_id'],
    ['sign_ins', 'email'],
    ['sign_ins', 'challenge'],
    ['revisions', 'account_id', 'entry_id', 'seq'],
    ['revisions', 'account_id', 'entry_id', 'superseded_at'],
    ['revisions', 'account_id', 'head', 'seq'],
    ['revisions', 'account_id', 'head', 'entry_id'],
    ['revisions', 'account_id', 'head', 'parent_id'],
  ] as const;
  for (const [table, ...columns] of indexes) {
    await schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns)
      .execute();
  }
}

/** Applied in the order of their names. A released migration never changes. */
export const SERVER_MIGRATIONS: Record<string, Migration> = {
  '001-first-tables': { up: createFirstTables },
};
