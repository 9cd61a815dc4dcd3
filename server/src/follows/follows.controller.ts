import { Body, Controller, Delete, Headers, HttpCode, HttpStatus, Param, Post, Put } from '@nestjs/common';
import { ApiHeader, ApiNoContentResponse } from '@nestjs/swagger';
import { ParameterException } from '../common/api-error.js';
import { ErrorResponses, JsonResponse } from '../common/json-response.decorator.js';
import type { Requester } from '../traffic/repositories/adsb.gateway.js';
import { ClientRequester } from '../traffic/requester.decorator.js';
import { followIdSchema } from './follow.schema.js';
import {
  pushTokenSchema,
  type Registration,
  type RegistrationResult,
  registrationResultSchema,
  registrationSchema,
  type StatusRequest,
  statusRequestSchema,
  type StatusResult,
  statusResultSchema,
} from './follows-api.schema.js';
import { FollowsService } from './follows.service.js';

const TOKEN_HEADER = 'x-push-token';

@Controller('follows')
export class FollowsController {
  constructor(private readonly followsService: FollowsService) {}

  @Put()
  @JsonResponse(registrationResultSchema)
  @ErrorResponses({ 400: 'A field is invalid', 503: 'The database is unavailable' })
  registerFollows(@Body({ schema: registrationSchema }) registration: Registration): Promise<RegistrationResult> {
    return this.followsService.register(registration);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiHeader({
    name: TOKEN_HEADER,
    required: true,
    description: 'The token that registered the follow',
    schema: { type: 'string' },
  })
  @ApiNoContentResponse({ description: 'The token has no follow with this id, whether or not it had one' })
  @ErrorResponses({ 400: 'The id or the token is invalid', 503: 'The database is unavailable' })
  unregisterFollow(
    @Param('id', { schema: followIdSchema }) id: string,
    @Headers(TOKEN_HEADER) token?: string,
  ): Promise<void> {
    return this.followsService.unregister(parseToken(token), id);
  }

  @Post('status')
  @JsonResponse(statusResultSchema)
  @ErrorResponses({ 400: 'A field is invalid' })
  getFollowStatus(
    @Body({ schema: statusRequestSchema }) request: StatusRequest,
    @ClientRequester() requester: Requester,
  ): Promise<StatusResult> {
    return this.followsService.getStatus(request, requester);
  }
}

/** Nest applies no pipe to a header. */
function parseToken(header: string | undefined): string {
  const { data: token } = pushTokenSchema.safeParse(header);
  if (!token) throw new ParameterException(HttpStatus.BAD_REQUEST, TOKEN_HEADER, 'must be a hexadecimal push token');
  return token;
}
