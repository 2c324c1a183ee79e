import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, { type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { recordStorageFault } from '../db/storageState.ts';
import type { Certificate } from '../pairing/certificate.ts';
import { MINUTE_MS } from '../runtime/Clock.ts';
import { DomainError } from '../runtime/errors.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { authenticateRequest } from './authenticateRequest.ts';
import { handleRequestError } from './handleRequestError.ts';
import { registerJsonParser } from './registerJsonParser.ts';
import { registerRoutes } from './registerRoutes.ts';
import type { ServerContext } from './ServerContext.ts';

const FILE_CONTENT_TYPES = [
  'application/octet-stream',
  'application/pdf',
  'image/jpeg',
  'image/png',
];

export async function createHttpApp(
  context: ServerContext,
  certificate: Certificate,
): Promise<HttpApp> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    https: { cert: certificate.certificatePem, key: certificate.privateKeyPem },
    loggerInstance,
    requestTimeout: 3 * MINUTE_MS,
    return503OnClosing: false,
    frameworkErrors: handleRequestError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleRequestError);
  app.addHook('onError', (_request, _reply, error, done) => {
    recordStorageFault(context.database, error);
    done();
  });
  app.setNotFoundHandler((request) => {
    throw new DomainError(
      'not_found',
      `Route not found: method=${request.method}, url=${request.url}`,
    );
  });
  registerJsonParser(app);
  app.addContentTypeParser(FILE_CONTENT_TYPES, { parseAs: 'buffer' }, (_request, body, done) => {
    done(null, body);
  });
  app.decorateRequest('principal');
  app.addHook('onRequest', (request, _reply, done) => {
    authenticateRequest(context, request);
    done();
  });

  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Private Shop API', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
  });

  app.get('/openapi.json', () => app.swagger());
  registerRoutes(app, context);
  return app;
}
