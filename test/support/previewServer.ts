import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import serveFiles from 'serve-handler';

/** Serves the output of `npm run preview:build`, or PREVIEW_DIRECTORY, on a free loopback port. */
export async function startPreviewServer() {
  const config = {
    public: process.env.PREVIEW_DIRECTORY ?? 'dev/dist',
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => void serveFiles(request, response, config));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
