const http = require('node:http');
const handler = require('serve-handler');

const SITE = {
  rewrites: [{ source: '**', destination: '/index.html' }],
  // Their names hold a hash, and a browser keeps compiled code only for a script that it may cache.
  headers: [{ source: '{_expo,assets}/**', headers: [{ key: 'Cache-Control', value: 'max-age=31536000, immutable' }] }],
};

const serverOf = (build) =>
  http.createServer((request, response) => handler(request, response, { ...SITE, public: build }));

module.exports = { serverOf };
