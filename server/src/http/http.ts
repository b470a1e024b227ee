import { SECOND } from '@crypto-news/core/time';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Settings } from '../settings';
import { answerError, notFound, tooSoon } from './errors';

/** A route that takes more sets its own `bodyLimit`. */
const BODY_LIMIT_BYTES = 64 * 1024;

export type Http = Awaited<ReturnType<typeof createHttp>>['http'];

export async function createHttp(settings: Settings, log: FastifyBaseLogger) {
  const http = Fastify({
    loggerInstance: log,
    // Addresses hold search words and sign-in codes.
    logController: new LogController({ disableRequestLogging: true }),
    // Requests log nothing of their own, so they need no logger of their own.
    childLoggerFactory: (logger) => logger,
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60 * SECOND,
    forceCloseConnections: true,
    routerOptions: { maxParamLength: 200 },
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(answerError);
  http.setNotFoundHandler(() => {
    throw notFound('route');
  });
  // Routes opt in, with `config: { rateLimit }`.
  await http.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) => tooSoon(ttl),
  });
  await http.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Crypto News API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());
  // Wrapped, because Fastify's instance is a thenable that `await` would unwrap.
  return { http };
}
