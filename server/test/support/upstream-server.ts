import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface RecordedRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface UpstreamReply {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

export interface UpstreamFault {
  name: string;
  /** Answers in place of `healthyReply`. */
  respond: (response: ServerResponse, healthyReply: UpstreamReply) => void;
}

export interface UpstreamServer {
  url: string;
  requests: RecordedRequest[];
  /** While set, it replaces every reply. */
  fault: UpstreamFault | null;
}

export function createJsonReply(value: unknown, status = 200): UpstreamReply {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(value) };
}

export function sendReply(response: ServerResponse, { status = 200, headers, body }: UpstreamReply): void {
  response.writeHead(status, headers).end(body);
}

/** Starts a loopback HTTP server for the current test. */
export async function startUpstreamServer(
  getReply: (request: RecordedRequest) => UpstreamReply | Promise<UpstreamReply>,
): Promise<UpstreamServer> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const upstream: UpstreamServer = { url: `http://127.0.0.1:${port}`, requests: [], fault: null };

  server.on('request', async (message, response) => {
    const { method = 'GET', url = '/', headers } = message;
    const request = { method, url: new URL(url, upstream.url), headers, body: await text(message).catch(() => '') };
    upstream.requests.push(request);
    const respond = upstream.fault?.respond ?? sendReply;
    respond(response, await getReply(request));
  });
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return upstream;
}
