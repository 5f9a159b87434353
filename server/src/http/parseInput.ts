import { ApiError } from '@label-designer/api/errors';
import { type } from 'arktype';

/** Throws `invalid_request`, naming each field of `input` that `schema` rejects. */
export function parseInput<Value>(schema: (input: unknown) => Value | type.errors, input: unknown): Value {
  const value = schema(input);
  if (value instanceof type.errors) throw new ApiError('invalid_request', value.summary);
  return value;
}
