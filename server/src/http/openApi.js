import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

const refusalSchema = z
  .object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .meta({ id: 'Refusal' });

function describeBody(route) {
  if (route.uploadField) {
    const fileSchema = z.string().meta({ format: 'binary' }).optional();
    const schema = z.object({ ...route.body?.shape, [route.uploadField]: fileSchema });
    return { content: { 'multipart/form-data': { schema } } };
  }
  const mediaType = route.renderRefusal ? 'application/x-www-form-urlencoded' : 'application/json';
  return route.body && { content: { [mediaType]: { schema: route.body } } };
}

function describeRoute(route) {
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    description: `Roles: ${route.roles.join(', ')}`,
    tags: [route.path.split('/')[1]],
    security: route.roles.includes('public') ? [] : [{ bearerToken: [] }],
    request: { params: route.params, query: route.query, body: describeBody(route) },
    responses: {
      '2XX': { description: 'Success' },
      '4XX': { description: 'Refusal', content: { 'application/json': { schema: refusalSchema } } },
    },
  };
}

export function buildOpenApiDocument(routes) {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map(route => ({ type: 'route', route: describeRoute(route) })),
  ]);
  return generator.generateDocument({ openapi: '3.1.0', info: { title: 'Lingban API', version: '1.0.0' } });
}
