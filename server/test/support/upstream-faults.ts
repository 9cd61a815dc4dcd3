import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { gzipSync } from 'node:zlib';
import { noop } from 'es-toolkit';
import { vi } from 'vitest';
import { sendReply, type UpstreamFault, type UpstreamServer } from './upstream-server.js';

export const RETRY_AFTER_SECONDS = 900;
const HANG_TIMEOUT_MS = 200;

const createTimeoutSignal = AbortSignal.timeout.bind(AbortSignal);

export const HANG: UpstreamFault = { name: 'a hang', respond: (response) => response.writeHead(200).flushHeaders() };
export const SERVER_ERROR: UpstreamFault = {
  name: 'status 500',
  respond: (response) => sendReply(response, { status: 500, body: 'Internal Server Error' }),
};

/** Sets or clears the fault of `server`. Requests time out early only during a hang, so a slow machine fails no other. */
export function setFault(server: UpstreamServer, fault: UpstreamFault | null): void {
  server.fault = fault;
  vi.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) =>
    createTimeoutSignal(fault === HANG ? HANG_TIMEOUT_MS : timeoutMs),
  );
}

function* generateEndlessBody() {
  const chunk = Buffer.alloc(1024 * 1024, ' ');
  while (true) yield chunk;
}

/**
 * The faults that affect a whole reply, for `it.each(UPSTREAM_FAULTS)('… $name', …)`.
 * One bad record among good ones depends on the format, so each adapter has its own test for it.
 */
export const UPSTREAM_FAULTS: UpstreamFault[] = [
  HANG,
  { name: 'a reset', respond: (response) => response.socket?.resetAndDestroy() },
  SERVER_ERROR,
  {
    name: 'status 429 with Retry-After',
    respond: (response) => sendReply(response, { status: 429, headers: { 'retry-after': `${RETRY_AFTER_SECONDS}` } }),
  },
  {
    name: 'truncated gzip',
    respond: (response, { headers, body = '' }) => {
      const isGzipFile = Buffer.isBuffer(body);
      sendReply(response, {
        headers: isGzipFile ? headers : { ...headers, 'content-encoding': 'gzip' },
        body: (isGzipFile ? body : gzipSync(body)).subarray(0, -12),
      });
    },
  },
  {
    name: 'an HTML error page',
    respond: (response) =>
      sendReply(response, { headers: { 'content-type': 'text/html' }, body: '<html><h1>Maintenance</h1></html>' }),
  },
  { name: 'an empty body', respond: (response, { headers }) => sendReply(response, { headers }) },
  {
    name: 'an oversized body',
    // The client closes the connection at its size limit, which rejects the pipeline.
    respond: (response) => void pipeline(Readable.from(generateEndlessBody()), response).catch(noop),
  },
];
