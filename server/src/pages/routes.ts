import formbody from '@fastify/formbody'
import helmet from '@fastify/helmet'
import { PAGE_PATHS } from '@keyhako/core'
import type { FastifyReply } from 'fastify'
import { z } from 'zod'
import { getCallerNetwork } from '../auth/caller'
import type { ApiServer, RouteRegistrar } from '../http/api-server'
import { submitDeletionStep, type DeletionState } from './deletion-flow'
import { renderDeletionForm } from './deletion-form'
import { selectLanguage } from './language'
import { sendPage } from './layout'

const deletionFormSchema = z.object({ address: z.string(), code: z.string().optional() })

export const registerPageRoutes: RouteRegistrar = (server, services) => {
  // The scope keeps the form parser and the browser headers away from the JSON routes.
  server.register(async (scope: ApiServer) => {
    await scope.register(formbody)
    await scope.register(helmet)
    registerPolicyRoutes(scope, services)
    registerDeletionRoutes(scope, services)
  })
}

const registerPolicyRoutes: RouteRegistrar = (server, services) => {
  for (const name of ['terms', 'privacy'] as const) {
    server.get(PAGE_PATHS[name], { schema: { hide: true } }, async (request, reply) =>
      sendPage(reply, { name, language: selectLanguage(request), operator: services.operator })
    )
  }
}

const registerDeletionRoutes: RouteRegistrar = (server, services) => {
  const { operator, sms } = services

  function sendDeletionPage(reply: FastifyReply, state: DeletionState): FastifyReply {
    const language = selectLanguage(reply.request)
    const content = renderDeletionForm(state, { language, hasPhoneSignIn: sms !== undefined })
    return sendPage(reply, { name: 'deleteAccount', language, operator, content })
  }

  server.get(PAGE_PATHS.deleteAccount, { schema: { hide: true } }, async (_request, reply) =>
    sendDeletionPage(reply, { step: 'address', address: '' })
  )

  server.post(
    PAGE_PATHS.deleteAccount,
    { schema: { hide: true, body: deletionFormSchema } },
    async (request, reply) => {
      const state = await submitDeletionStep(services, {
        ...request.body,
        language: selectLanguage(request),
        callerNetwork: getCallerNetwork(request.ip),
        logger: request.log
      })
      return sendDeletionPage(reply, state)
    }
  )
}
