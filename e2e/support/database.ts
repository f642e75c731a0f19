import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { DATABASE_NAME } from './addresses';

type Row = Record<string, unknown>;

function getConnectionString() {
  if (!process.env.DATABASE_URL) return DATABASE_NAME;
  return Object.assign(new URL(process.env.DATABASE_URL), { pathname: DATABASE_NAME }).href;
}

/** Runs `sql` in one transaction and returns its output. psql finds the local server the way the Go server does. */
export async function runSql(sql: string) {
  const options = ['--no-psqlrc', '--quiet', '--tuples-only', '--no-align', '--single-transaction'];
  const execution = promisify(execFile)('psql', [
    ...options,
    '--set=ON_ERROR_STOP=1',
    '--file=-',
    getConnectionString(),
  ]);
  execution.child.stdin!.end(sql);
  return (await execution).stdout.trim();
}

function buildInsertStatement(table: string, rows: Row[]) {
  const columns = [...new Set(rows.flatMap(Object.keys))].join(', ');
  const json = JSON.stringify(rows).replaceAll("'", "''");
  return `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${table}, '${json}');`;
}

/** Inserts the rows of each table, in key order, in one transaction. */
export async function insertRows(rowsByTable: Record<string, Row[]>) {
  const tables = Object.entries(rowsByTable).filter(([, rows]) => rows.length > 0);
  await runSql(tables.map(([table, rows]) => buildInsertStatement(table, rows)).join('\n'));
}
