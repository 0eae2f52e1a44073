const { buildWeb } = require('./lib/bundles');
const { installPackages } = require('./lib/install');
const { orExit } = require('./lib/run');

installPackages();
orExit(buildWeb());
