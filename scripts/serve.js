const path = require('node:path');
const { ROOT } = require('./lib/run');
const { serverOf } = require('./lib/server');

const port = Number(process.env.PORT ?? 8090);
serverOf(path.join(ROOT, 'dist')).listen(port, '127.0.0.1', () =>
  console.log(`Serving dist/ at http://127.0.0.1:${port}`),
);
