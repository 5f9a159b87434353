import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createProxyServer } from 'http-proxy-3';
import serveFiles from 'serve-handler';

/** The path on the site's own origin at which the production build expects the API. */
export const API_PATH = '/api';

export interface WebServer {
  url: string;
  close(): void;
}

/** Serves an exported single-page site on loopback. If `apiUrl` is given, `API_PATH` is proxied to it. */
export async function serveWebBuild(buildDirectory: string, apiUrl?: string): Promise<WebServer> {
  const proxy = createProxyServer({ target: apiUrl });
  const server = createServer((request, response) => {
    if (apiUrl && request.url?.startsWith(`${API_PATH}/`)) {
      request.url = request.url.slice(API_PATH.length);
      proxy.web(request, response, {}, () => response.destroy());
    } else {
      void serveFiles(request, response, {
        public: buildDirectory,
        rewrites: [{ source: '**', destination: '/index.html' }],
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
