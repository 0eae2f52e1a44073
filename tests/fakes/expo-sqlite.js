/**
 * The few statements that the app gives expo-sqlite, on the disk of the expo-file-system fake. Each is atomic, and
 * outlasts a power cut only under the settings that make SQLite flush. Errors are worded as the native modules word them.
 */
const { device, step } = require('./expo-file-system');

const PATH = '/sqlite';

function open() {
  let flushes = false;
  const table = () => device.entries.get(PATH) ?? { last: 0, rows: [] };
  const save = (next) =>
    step(() => {
      device.entries.set(PATH, next);
      if (flushes) device.flushed.set(PATH, next);
    });
  return {
    async execAsync(sql) {
      if (table().isCorrupt) throw new Error('Error code 26: file is not a database');
      flushes = /synchronous = (FULL|EXTRA);/.test(sql) && /fullfsync = ON;/.test(sql);
    },
    getAllAsync: async () => table().rows,
    async runAsync(sql, ...params) {
      const { last, rows } = table();
      if (sql.startsWith('DELETE')) {
        save({ last, rows: rows.filter(({ id }) => id < params[0] || id > params[1]) });
        return { lastInsertRowId: last };
      }
      // A short row fits in a page that the file already has.
      if (params[0].length > Math.max(100, device.freeBytes))
        throw new Error('Error code 13: database or disk is full');
      save({ last: last + 1, rows: [...rows, { id: last + 1, json: params[0] }] });
      return { lastInsertRowId: last + 1 };
    },
    closeAsync: async () => undefined,
  };
}

module.exports = {
  openDatabaseAsync: async () => open(),
  deleteDatabaseAsync: async () => void device.entries.delete(PATH),
};
