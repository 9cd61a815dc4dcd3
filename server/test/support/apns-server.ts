import type { Http2ServerResponse, IncomingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { setDefaultCACertificates } from 'node:tls';
import { onTestFinished } from 'vitest';
import { startApnsListener } from '../../scripts/apns-listener.js';

export interface ApnsRequest {
  token: string;
  headers: IncomingHttpHeaders;
  payload: { aps: Record<string, unknown>; body?: { state: object } };
}

export type ApnsResponder = (response: Http2ServerResponse, request: ApnsRequest) => void;

export interface ApnsServer {
  /** Points both environments of a server at this mock. */
  env: Record<string, string>;
  requests: ApnsRequest[];
  /** The requests that were answered with 200. */
  accepted: ApnsRequest[];
  respond: ApnsResponder;
}

export const acceptPush: ApnsResponder = (response) => void response.end();

export function rejectPush(status: number, reason: string, timestamp?: number): ApnsResponder {
  return (response) => void response.writeHead(status).end(JSON.stringify({ reason, timestamp }));
}

/** Starts a loopback HTTP/2 server for the current test. Its certificate becomes the only trusted one. */
export async function startApnsServer(): Promise<ApnsServer> {
  const listener = await startApnsListener();
  onTestFinished(() => listener[Symbol.asyncDispose]());
  setDefaultCACertificates([listener.certificate]);
  const apns: ApnsServer = {
    env: listener.env,
    requests: [],
    accepted: [],
    respond: acceptPush,
  };

  listener.server.on('request', async (message, response) => {
    const token = message.url.replace('/3/device/', '');
    const request = { token, headers: message.headers, payload: JSON.parse(await text(message)) };
    apns.requests.push(request);
    const { respond } = apns;
    respond(response, request);
    if (respond === acceptPush) apns.accepted.push(request);
  });
  return apns;
}
