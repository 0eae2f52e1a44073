const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { regionFiles } = require('./lib/regions/files');
const { ROOT } = require('./lib/run');

/** One entry to a line, so that a new release of CLDR makes a readable diff. */
function toJson(table) {
  const lines = Object.entries(table).map(([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`);
  return `{\n${lines.join(',\n')}\n}\n`;
}

for (const [name, table] of Object.entries(regionFiles())) {
  writeFileSync(path.join(ROOT, 'lib/i18n/regions', name), toJson(table));
}
