const { installPackages } = require('./lib/install');
const { orExit, tool } = require('./lib/run');

installPackages();
const port = process.env.PORT ? ['--port', process.env.PORT] : [];
orExit(tool('expo', ['start', '--dev-client', ...port, ...process.argv.slice(2)]));
