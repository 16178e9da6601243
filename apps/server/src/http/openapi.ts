import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import Joi from 'joi';
import toJsonSchema from 'joi-to-json';
import type { Access } from './access.ts';

const ERROR_REPLY = Joi.object({
  error: Joi.object({ code: Joi.string().required(), message: Joi.string().required() }).required(),
}).description('A refusal or a failure');

function convertJoi(parts: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [
      name,
      Joi.isSchema(part) ? toJsonSchema(part, 'open-api') : part,
    ]),
  );
}

function describeRoute(schema: FastifySchema = {}, access?: Access): FastifySchema {
  if (!access) return { hide: true };
  const described = {
    ...convertJoi(schema),
    response: convertJoi({ ...(schema.response ?? { 200: { description: 'Done' } }), default: ERROR_REPLY }),
    security: access === 'public' ? [] : [{ session: [] }],
    'x-access': access,
  };
  return described;
}

/** Route schemas are joi: they validate requests and describe replies in `/openapi.json`. */
export async function useJoiSchemas(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler(({ schema, httpPart }) => {
    if (!Joi.isSchema(schema)) return (value: unknown) => ({ value });
    const required = schema.required().label(httpPart ?? 'request');
    return (value: unknown) => required.validate(value, { allowUnknown: httpPart === 'headers' });
  });
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));

  await app.register(swagger, {
    openapi: {
      info: { title: 'Lottery Ticket Checker', version: '1' },
      components: {
        securitySchemes: {
          session: {
            type: 'http',
            scheme: 'bearer',
            description: 'A token from POST /v1/sessions. Routes with "x-access: user" need a signed-in one.',
          },
        },
      },
    },
    transform: ({ schema, url, route }) => ({ url, schema: describeRoute(schema, route.config?.access) }),
  });
  app.get('/openapi.json', async () => app.swagger());
}
