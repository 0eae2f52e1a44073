import { spawnSync } from 'node:child_process';
import path from 'node:path';

function brokenRules(file, code) {
  const args = ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', file, '--format', 'json'];
  const { stdout } = spawnSync(process.execPath, args, { cwd: path.resolve(__dirname, '../..'), input: code });
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

test('the rules import neither a higher layer nor React Native', () => {
  expect(brokenRules('lib/domain/sample.ts', "import '@/lib/device/print';\nimport 'react-native';")).toEqual([
    'import/no-restricted-paths',
    '@typescript-eslint/no-restricted-imports',
  ]);
});

test('a folder of components imports none above it', () => {
  const code = "import '@/components/stays/StayScreen';";
  expect(brokenRules('components/folio/Sample.tsx', code)).toEqual(['import/no-restricted-paths']);
});

test('a screen takes only types from the store', () => {
  const code = "import '@/lib/storage/store-types';\nexport type { Store } from '@/lib/storage/store-types';";
  expect(brokenRules('components/board/Sample.tsx', code)).toEqual(['@typescript-eslint/no-restricted-imports']);
});
