import { HttpStatus } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

/** zlib returns a view of a whole chunk, so its default of 16 KiB would stay allocated for each small body. */
const GZIP_CHUNK_BYTES = 1024;
const ACCEPTS_GZIP = /\bgzip\b(?!\s?;\s?q=0(?:\.0*)?(?:,|$))/;

/** A response body that is serialised, compressed and hashed once and sent many times. */
export interface SerializedJson {
  body: Buffer;
  gzipBody: Buffer;
  /** Quoted, without the weak prefix. */
  entityTag: string;
}

/** Marks a route that answers with `sendSerializedJson`. */
export function Precompressed(): MethodDecorator {
  return RouteConfig({ isPrecompressed: true });
}

/** An `onRoute` hook that spares `Precompressed` routes the hooks of @fastify/compress, which Nest has no option for. */
export function skipCompression(route: RouteOptions): void {
  if (route.config && 'isPrecompressed' in route.config) route.compress = false;
}

export function serializeJson(value: unknown): SerializedJson {
  const body = Buffer.from(JSON.stringify(value));
  return {
    body,
    gzipBody: gzipSync(body, { chunkSize: GZIP_CHUNK_BYTES }),
    entityTag: `"${hash('sha1', body, 'base64url')}"`,
  };
}

/** Sends `json`, or 304 without a body when the client already has it. */
export function sendSerializedJson(request: FastifyRequest, reply: FastifyReply, json: SerializedJson): void {
  reply.headers({ etag: `W/${json.entityTag}`, 'cache-control': 'no-cache', vary: 'accept-encoding, origin' });
  if (request.headers['if-none-match']?.includes(json.entityTag)) {
    reply.status(HttpStatus.NOT_MODIFIED).send();
    return;
  }
  reply.type('application/json; charset=utf-8');
  if (ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) {
    reply.header('content-encoding', 'gzip').send(json.gzipBody);
  } else {
    reply.send(json.body);
  }
}
