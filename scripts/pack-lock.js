const { copyFileSync, existsSync, rmSync } = require('node:fs');
const { LOCK, PACKED_LOCK } = require('./lib/install');

if (existsSync(LOCK)) {
  if (process.argv.includes('--remove')) rmSync(PACKED_LOCK, { force: true });
  else copyFileSync(LOCK, PACKED_LOCK);
}
