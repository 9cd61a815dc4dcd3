import { type ArgumentMetadata, HttpStatus, StandardSchemaValidationPipe } from '@nestjs/common';
import { ParameterException } from './api-error.js';

const MAX_TEXT_LENGTH = 200;

interface SchemaIssue {
  readonly message: string;
  readonly path?: ReadonlyArray<PropertyKey | { readonly key: PropertyKey }>;
}

class SchemaError extends Error {
  readonly path: string[];

  constructor([issue]: readonly SchemaIssue[]) {
    super(issue?.message);
    this.path = (issue?.path ?? []).map((segment) => String(typeof segment === 'object' ? segment.key : segment));
  }
}

/** Applies the `{ schema }` of `@Param`, `@Query` and `@Body`, and answers 400 naming the first invalid parameter. */
export class RequestValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({ exceptionFactory: (issues) => new SchemaError(issues) });
  }

  override async transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value> {
    try {
      return await super.transform(value, metadata);
    } catch (error) {
      if (!(error instanceof SchemaError)) throw error;
      const path = metadata.data ? [metadata.data, ...error.path] : error.path;
      const parameter = path.join('.').slice(0, MAX_TEXT_LENGTH) || metadata.type;
      throw new ParameterException(HttpStatus.BAD_REQUEST, parameter, error.message.slice(0, MAX_TEXT_LENGTH));
    }
  }
}
