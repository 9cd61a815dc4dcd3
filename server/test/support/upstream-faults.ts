import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { gzipSync } from 'node:zlib';
import { noop } from 'es-toolkit';
import { sendReply, type UpstreamFault } from './upstream-server.js';

export const RETRY_AFTER_SECONDS = 900;

export const HANG: UpstreamFault = { name: 'a hang', respond: (response) => response.writeHead(200).flushHeaders() };
export const SERVER_ERROR: UpstreamFault = {
  name: 'status 500',
  respond: (response) => sendReply(response, { status: 500, body: 'Internal Server Error' }),
};

function* generateEndlessBody() {
  const chunk = Buffer.alloc(1024 * 1024, ' ');
  while (true) yield chunk;
}

/**
 * The faults that spoil a whole reply, for `it.each(UPSTREAM_FAULTS)('… $name', …)`.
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
