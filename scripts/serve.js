const http = require('node:http');
const path = require('node:path');
const handler = require('serve-handler');
const { ROOT } = require('./lib/run');

const port = Number(process.env.PORT ?? 8090);
const site = {
  public: path.join(ROOT, 'dist'),
  rewrites: [{ source: '**', destination: '/index.html' }],
  // Their names hold a hash, and a browser keeps compiled code only for a script that it may cache.
  headers: [{ source: '{_expo,assets}/**', headers: [{ key: 'Cache-Control', value: 'max-age=31536000, immutable' }] }],
};

http
  .createServer((request, response) => handler(request, response, site))
  .listen(port, '127.0.0.1', () => console.log(`Serving dist/ at http://127.0.0.1:${port}`));
