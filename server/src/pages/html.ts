import escapeHtml from 'escape-html'

/** Markup that is inserted without escaping. */
export interface Html {
  markup: string
}

type Interpolation = Html | Html[] | string | false | undefined

/** A template tag that escapes each interpolated string. `false` and `undefined` render nothing. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderInterpolation)) }
}

function renderInterpolation(value: Interpolation): string {
  if (!value) return ''
  if (Array.isArray(value)) return value.map(renderInterpolation).join('')
  return typeof value === 'string' ? escapeHtml(value) : value.markup
}
