const { spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const { mkdirSync, openSync, readFileSync } = require('node:fs');
const { constants, setPriority } = require('node:os');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');

/** Runs a program in the project's root, showing its output, and says whether it succeeded. */
function run(program, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
  if (error) console.error(`Could not run ${program}: ${error.message}`);
  return status === 0;
}

/** Runs an installed package's command with this Node, which needs no shell on any system. */
function tool(packageName, args, options) {
  const folder = path.join(ROOT, 'node_modules', packageName);
  const { bin } = require(path.join(folder, 'package.json'));
  const script = typeof bin === 'string' ? bin : Object.values(bin)[0];
  return run(process.execPath, [path.join(folder, script), ...args], options);
}

/** Runs a script beside other work and behind it in priority. Its output waits in a file, since nobody is reading a pipe. */
async function runAside(script) {
  const log = path.join(ROOT, 'build', `${path.basename(script, '.js')}.log`);
  mkdirSync(path.dirname(log), { recursive: true });
  const file = openSync(log, 'w');
  const child = spawn(process.execPath, [script], { cwd: ROOT, stdio: ['ignore', file, file] });
  setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  const [status] = await once(child, 'exit');
  return { succeeded: status === 0, output: readFileSync(log, 'utf8') };
}

function orExit(succeeded) {
  if (!succeeded) process.exit(1);
}

module.exports = { ROOT, orExit, run, runAside, tool };
