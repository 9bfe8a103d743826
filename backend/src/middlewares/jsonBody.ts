import type { FastifyInstance } from 'fastify';
import { AppError } from '../core/errors';

/** A route accepts one JSON value per this many bytes of its body limit. */
const BODY_LIMIT_BYTES_PER_VALUE = 100;

/** Counts opening brackets and commas outside strings, without building any value. */
function exceedsValueCount(json: string, maxValueCount: number): boolean {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length && valueCount <= maxValueCount; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === ',' || character === '[' || character === '{')) valueCount++;
  }
  return valueCount > maxValueCount;
}

/** A byte limit is not enough: 1 MB of `{},` takes hundreds of megabytes to parse and validate. */
export function limitJsonValueCount(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    const maxValueCount = Math.floor(request.routeOptions.bodyLimit / BODY_LIMIT_BYTES_PER_VALUE);
    if (!exceedsValueCount(json, maxValueCount)) return parseJson(request, json, done);
    done(new AppError('too_large', `Body exceeds the limit of ${maxValueCount} JSON values`));
  });
}
