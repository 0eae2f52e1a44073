const { buildWeb } = require('./lib/bundles');
const { orExit } = require('./lib/run');

orExit(buildWeb());
