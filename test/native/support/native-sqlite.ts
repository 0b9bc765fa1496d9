import { File } from 'expo-file-system';
import type { Database, SqlValue, Statement } from 'sql.js';

import { openSqlJsDatabase } from '@/test/fakes/sql-js';

type DatabaseFile = { engine: Database; key?: string };

const files = new Map<string, DatabaseFile>();

export const sqliteState = {
  hasCipher: true,
  openConnections: new Set<NativeDatabase>(),
  openStatements: new Set<NativeStatement>(),
};

class NativeDatabase {
  private key = '';

  constructor(readonly path: string) {
    sqliteState.openConnections.add(this);
  }

  /** As in SQLCipher, the first access sets the file's key, and a wrong key fails on access. */
  getEngine() {
    if (!sqliteState.openConnections.has(this)) throw new Error('Access to closed resource');
    const file = files.get(this.path)!;
    file.key ??= this.key;
    if (file.key !== this.key) throw new Error('file is not a database');
    return file.engine;
  }

  async initAsync() {}

  execSync(source: string) {
    if (source.startsWith('PRAGMA key')) this.key = source;
    else this.getEngine().exec(source);
  }

  prepareSync(statement: NativeStatement, source: string) {
    statement.prepare(this.getEngine(), source);
  }

  closeSync() {
    sqliteState.openConnections.delete(this);
  }
}

class NativeStatement {
  private statement!: Statement;

  prepare(engine: Database, source: string) {
    const isCipherVersion = sqliteState.hasCipher && source === 'PRAGMA cipher_version';
    this.statement = engine.prepare(isCipherVersion ? "SELECT '4.7.0'" : source);
    sqliteState.openStatements.add(this);
  }

  runSync(database: NativeDatabase, parameters: Record<string, SqlValue>) {
    this.statement.bind(Object.values(parameters));
    const firstRowValues = this.stepSync() ?? [];
    return { firstRowValues, changes: database.getEngine().getRowsModified(), lastInsertRowId: 0 };
  }

  stepSync() {
    return this.statement.step() ? this.statement.get() : null;
  }

  getAllSync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  getColumnNamesSync() {
    return this.statement.getColumnNames();
  }

  finalizeSync() {
    this.statement.free();
    sqliteState.openStatements.delete(this);
  }
}

/** Stands in for expo-sqlite's native module, on sql.js and expo-file-system's in-memory files. */
export const nativeSqlite = {
  defaultDatabaseDirectory: '/mock/document/SQLite',
  NativeDatabase,
  NativeStatement,

  async ensureDatabasePathExistsAsync(path: string) {
    const file = new File(`file://${path}`);
    if (file.exists) return;
    files.set(path, { engine: await openSqlJsDatabase() });
    file.create({ intermediates: true });
  },

  async deleteDatabaseAsync(path: string) {
    if ([...sqliteState.openConnections].some((connection) => connection.path === path)) {
      throw new Error(`Unable to delete the database '${path}' that is currently open`);
    }
    new File(`file://${path}`).delete();
  },
};

export function resetNativeSqlite() {
  for (const path of files.keys()) {
    const file = new File(`file://${path}`);
    if (file.exists) file.delete();
  }
  sqliteState.hasCipher = true;
  sqliteState.openConnections.clear();
  sqliteState.openStatements.clear();
}
