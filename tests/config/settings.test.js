const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');

const STORES = path.join(__dirname, '../../lib/stores');
const sourceOf = (file) => readFileSync(path.join(STORES, file), 'utf8');

test('launch waits for every saved setting', () => {
  const saved = readdirSync(STORES).filter((file) => /= persistedStore\b/.test(sourceOf(file)));
  const imports = sourceOf('all-settings.ts');
  expect(saved).toContain('preferences-store.ts');
  expect(saved.filter((file) => !imports.includes(`import './${path.basename(file, '.ts')}';`))).toEqual([]);
});
