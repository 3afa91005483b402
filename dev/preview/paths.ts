/** The preview's server forwards this prefix to the API, so the page makes no cross-origin call. */
export const API_PROXY_PATH = '/api'

export const API_SWITCH_PATH = '/dev-tools/api-switch'
