const { tool } = require('./run');

const buildWeb = () => tool('expo', ['export', '--platform', 'web', '--output-dir', 'dist']);

function buildPhones() {
  // The Hermes compiler ships no Arm binary for Linux.
  const bytecode = process.arch === 'arm64' ? ['--no-bytecode'] : [];
  return tool('expo', [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--output-dir',
    'build/phones',
    ...bytecode,
  ]);
}

module.exports = { buildPhones, buildWeb };
