import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

const engine = initSqlJs({
  wasmBinary: new Uint8Array(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'))).buffer,
});

/** expo-sqlite's async API over sql.js, a real SQLite with nothing to compile. Each call opens an empty database. */
export async function openDatabaseAsync() {
  const db = new (await engine).Database();
  return {
    async execAsync(sql) {
      db.exec(sql);
    },
    async runAsync(sql, params = []) {
      db.run(sql, params);
      return { changes: db.getRowsModified() };
    },
    async getAllAsync(sql, params = []) {
      const statement = db.prepare(sql, params);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    async closeAsync() {
      db.close();
    },
  };
}
