import type { RouteRegistrar } from '../http/api-server'

export const registerCatalogRoutes: RouteRegistrar = () => {}
