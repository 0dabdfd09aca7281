import { createServer } from 'node:http';

import serveFiles from 'serve-handler';

import { PORTS } from './stack';

createServer((request, response) =>
    serveFiles(request, response, {
        public: 'dev/dist',
        rewrites: [{ source: '**', destination: '/index.html' }],
    }),
).listen(PORTS.preview, 'localhost');
