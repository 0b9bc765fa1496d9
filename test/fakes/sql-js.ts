import type { Database as SqlJsDatabase, InitSqlJsStatic } from 'sql.js';
// @ts-expect-error The inline build, which needs no separate .wasm file, has no type declarations.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

export async function openSqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await (initSqlJs as InitSqlJsStatic)();
  return new sqlJs.Database(fileBytes);
}
