import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import { errorBodySchema } from './errors.js';
import type { Authentication, Route } from './route.js';
import { SHARED_RULES } from './rules.js';

const SECURITY: Record<Authentication, RouteConfig['security']> = {
  none: [],
  session: [{ sessionToken: [] }],
  token: [{ sessionToken: [] }, { apiToken: [] }],
};

const describeJson = (schema: z.ZodType) => ({ 'application/json': { schema } });

function describeBody({ body, documentedBody, multipartBody, formBody }: Route) {
  if (formBody) return { required: true, content: { 'application/x-www-form-urlencoded': { schema: formBody } } };
  if (multipartBody) return { required: true, content: { 'multipart/form-data': { schema: multipartBody } } };
  return body && { required: true, content: describeJson(documentedBody ?? body) };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    tags: [route.tag],
    summary: route.summary,
    description: route.description,
    security: SECURITY[route.authentication],
    request: { params: route.params, query: route.query, body: describeBody(route) },
    responses: {
      [route.status]: { description: 'Success.', content: route.result && describeJson(route.result) },
      ...route.otherResponses,
      default: { description: 'A coded error.', content: describeJson(errorBodySchema) },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'apiToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('schemas', 'SharedRules', { const: SHARED_RULES });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions, {
    sortComponents: 'alphabetically',
  }).generateDocument({ openapi: '3.1.0', info: { title: 'Spokeday API', version: '1.0.0' } });
}
