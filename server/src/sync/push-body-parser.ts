import { MAX_PUSH_ROWS } from '@keyhako/core'
import { ApiError } from '../http/api-error'
import type { ApiServer } from '../http/api-server'

/** The largest valid row has about 65 values. */
const MAX_JSON_VALUES = 100 * MAX_PUSH_ROWS

/**
 * Refuses a body with too many values before parsing it. `JSON.parse` blocks the process for about
 * a second on a body of nested brackets that is within the byte limit.
 */
export function registerPushBodyParser(scope: ApiServer): void {
  const parseJson = scope.getDefaultJsonParser('remove', 'remove')
  scope.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (hasTooManyValues(body)) {
        const message = `A push has at most ${MAX_PUSH_ROWS} rows and ${MAX_JSON_VALUES} JSON values`
        done(new ApiError('payload_too_large', message))
      } else {
        parseJson(request, body, done)
      }
    }
  )
}

/** Every value but the root follows a comma or an opening bracket that is outside a string. */
function hasTooManyValues(json: string): boolean {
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
