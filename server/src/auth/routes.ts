import {
  authMethodsResponseSchema,
  codeRequestSchema,
  signInRequestSchema,
  signInResponseSchema
} from '@keyhako/core'
import { millisecondsInHour } from 'date-fns/constants'
import { z } from 'zod'
import { runTransaction } from '../database/transaction'
import type { ApiServer, RouteRegistrar } from '../http/api-server'
import { ignoreRequestBodies } from '../http/body-parsers'
import { schedulePeriodicTask } from '../periodic-task'
import { deleteAccount } from './accounts'
import { BEARER_SECURITY, createAuthenticationHook, getBearerToken } from './authenticate'
import { getCallerNetwork } from './caller'
import { deleteExpiredRows } from './cleanup'
import { requestCode } from './request-code'
import { deleteSession } from './sessions'
import { signIn } from './sign-in'

const NO_CONTENT_RESPONSE = { 204: z.undefined() }

export const registerAuthRoutes: RouteRegistrar = (server, services) => {
  registerSignInRoutes(server, services)
  server.register(async (scope: ApiServer) => {
    ignoreRequestBodies(scope)
    registerSessionRoutes(scope, services)
  })
  schedulePeriodicTask(server, {
    name: 'Cleanup of expired rows',
    intervalMs: millisecondsInHour,
    runTask: () => deleteExpiredRows(services.database, services.getNow())
  })
}

const registerSignInRoutes: RouteRegistrar = (server, services) => {
  server.get(
    '/auth/methods',
    {
      schema: {
        summary: 'List the sign-in methods offered besides e-mail',
        response: { 200: authMethodsResponseSchema }
      }
    },
    () => ({ phone: services.sms !== undefined })
  )

  server.post(
    '/auth/request-code',
    {
      schema: {
        summary: 'Send a sign-in code',
        body: codeRequestSchema,
        response: NO_CONTENT_RESPONSE
      }
    },
    async (request, reply) => {
      await requestCode(services, request.body, getCallerNetwork(request.ip), request.log)
      return reply.status(204).send()
    }
  )

  server.post(
    '/auth/sign-in',
    {
      schema: {
        summary: 'Exchange a sign-in code for a session token',
        body: signInRequestSchema,
        response: { 200: signInResponseSchema }
      }
    },
    (request) => signIn(services, request.body, getCallerNetwork(request.ip))
  )
}

const registerSessionRoutes: RouteRegistrar = (server, services) => {
  const onRequest = createAuthenticationHook(services)
  const schema = { security: BEARER_SECURITY, response: NO_CONTENT_RESPONSE }

  server.post(
    '/auth/sign-out',
    { onRequest, schema: { ...schema, summary: 'End this session' } },
    async (request, reply) => {
      await deleteSession(services.database, getBearerToken(request))
      return reply.status(204).send()
    }
  )

  server.delete(
    '/account',
    { onRequest, schema: { ...schema, summary: 'Delete the account and all of its data' } },
    async (request, reply) => {
      await runTransaction(services.database, (transaction) =>
        deleteAccount(transaction, services.authSecret, { id: request.userId })
      )
      return reply.status(204).send()
    }
  )
}
