import {
  applyDecorators,
  Header,
  HttpCode,
  HttpStatus,
  SerializeOptions,
  StandardSchemaSerializerInterceptor,
  UseInterceptors,
} from '@nestjs/common';
import { ApiOkResponse, ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { apiErrorSchema } from './api-error.js';

/** Declares a route's 200 response: `schema` both validates the body and documents it in the OpenAPI file. */
export function JsonResponse(schema: z.ZodType): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.OK),
    // The app corrects its clock from the Date header, which a cached response would falsify.
    Header('Cache-Control', 'no-store'),
    ApiOkResponse({ standardSchema: schema }),
    // Nest serialises an array item by item.
    SerializeOptions({ schema: schema instanceof z.ZodArray ? schema.element : schema }),
    UseInterceptors(StandardSchemaSerializerInterceptor),
  );
}

/** Documents a route's error statuses, each with the condition that causes it. */
export function ErrorResponses(descriptionsByStatus: Record<number, string>): MethodDecorator {
  return applyDecorators(
    ...Object.entries(descriptionsByStatus).map(([status, description]) =>
      ApiResponse({ status: Number(status), description, standardSchema: apiErrorSchema }),
    ),
  );
}
