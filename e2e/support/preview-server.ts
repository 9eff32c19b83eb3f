import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { OUTPUT_DIRECTORY } from '../../tools/paths';

export const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

export interface PreviewServer {
  origin: string;
  close: () => void;
}

/**
 * Serves the production-mode export on a free port. sirv supports the Range requests that a seek needs.
 * scriptOverrides maps a URL path to the script that replaces its file.
 */
export async function startPreviewServer(
  scriptOverrides: Record<string, string> = {},
): Promise<PreviewServer> {
  if (!existsSync(path.join(PREVIEW_DIRECTORY, 'index.html'))) {
    throw new Error(`${PREVIEW_DIRECTORY} has no index.html. Run "npm run export:preview".`);
  }
  const serveFile = sirv(PREVIEW_DIRECTORY, { single: true });
  const server = createServer((request, response) => {
    const script = scriptOverrides[request.url ?? ''];
    if (script === undefined) serveFile(request, response);
    else response.writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' }).end(script);
  })
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { origin: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}
