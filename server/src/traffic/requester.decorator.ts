import { normalizeIP } from '@fastify/rate-limit';
import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { Requester } from './repositories/adsb.gateway.js';

/** Injects the `Requester` that charges ADS-B requests to the HTTP client's share of the budget. */
export const ClientRequester = createParamDecorator((_data: undefined, context): Requester => ({
  priority: 'client',
  clientKey: normalizeIP(context.switchToHttp().getRequest<FastifyRequest>().ip),
}));
