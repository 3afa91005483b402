import { MAX_PUSH_ROWS } from '@keyhako/core'
import { ApiError } from './api-error'
import type { ApiServer } from './api-server'

/** A push is the largest body, and its largest valid row has about 65 values. */
const MAX_JSON_VALUES = 100 * MAX_PUSH_ROWS

/**
 * Accepts only JSON, and refuses a body with too many values before parsing it. `JSON.parse` blocks
 * the process for about a second on a body of nested brackets that is within a push's byte limit.
 */
export function acceptJsonBodies(server: ApiServer): void {
  const parseJson = server.getDefaultJsonParser('remove', 'remove')
  server.removeAllContentTypeParsers()
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') {
        done(null)
      } else if (hasTooManyValues(body)) {
        done(new ApiError('payload_too_large', `A body has at most ${MAX_JSON_VALUES} JSON values`))
      } else {
        parseJson(request, body, done)
      }
    }
  )
}

/** For routes that take no body. Some HTTP clients label an empty body as a form. */
export function ignoreRequestBodies(scope: ApiServer): void {
  scope.removeAllContentTypeParsers()
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null))
}

/** Every value but the root follows a comma or an opening bracket that is outside a string. */
function hasTooManyValues(json: string): boolean {
  if (json.length <= MAX_JSON_VALUES) return false

  let valueCount = 0
  let isInString = false
  for (let index = 0; index < json.length && valueCount <= MAX_JSON_VALUES; index++) {
    const character = json[index]
    if (character === '\\') index++
    else if (character === '"') isInString = !isInString
    else if (!isInString && (character === ',' || character === '[' || character === '{'))
      valueCount++
  }
  return valueCount > MAX_JSON_VALUES
}
