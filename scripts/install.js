require('./lib/install').installPackages();
