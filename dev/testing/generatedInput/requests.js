// Generates requests from the OpenAPI document. A request is `{ label, url, body?, contentType? }`.
import { buildExample } from './examples.js';
import {
  encodeBody,
  JSON_TYPE,
  listExtremeUploads,
  listMalformedBodies,
  listTextFields,
} from './requestBodies.js';
import { listExtremeValues, listInvalidValues, listNestedVariants } from './valueVariants.js';

const PART_NAMES = ['params', 'query', 'body'];

function buildParameterSchema(parameters = [], location) {
  const matches = parameters.filter(parameter => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(matches.map(({ name, schema }) => [name, schema])),
    required: matches.filter(parameter => parameter.required).map(parameter => parameter.name),
  };
}

/** Returns each operation with its `params`, `query` and `body`, which are `{ schema, mediaType? }`. */
export function listOperations(openApiDocument) {
  return Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, { description, parameters, requestBody }]) => {
      const [mediaType] = Object.keys(requestBody?.content ?? {});
      return {
        method: method.toUpperCase(),
        path,
        roles: description.replace('Roles: ', '').split(', '),
        params: { schema: buildParameterSchema(parameters, 'path') },
        query: { schema: buildParameterSchema(parameters, 'query') },
        body: { mediaType, schema: requestBody?.content[mediaType].schema ?? { type: 'object' } },
      };
    }),
  );
}

/** `samples` maps a collection's path to the ID of one of its records: "payrollRunId" reads "/payroll-runs". */
function findFieldSample(samples, name) {
  const resourceName = name.match(/^(\w+)Id$/)?.[1].replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
  return samples.get(`/${resourceName}s`);
}

function findParameterSample(samples, path, name) {
  return samples.get(path.match(`^(.+)/\\{${name}\\}`)?.[1]);
}

function buildPartOptions(operation, partName, { samples, ...options }) {
  const findSample = name =>
    partName === 'params'
      ? findParameterSample(samples, operation.path, name)
      : findFieldSample(samples, name);
  return { ...options, findSample, isText: operation[partName].mediaType !== JSON_TYPE };
}

function buildExampleParts(operation, options) {
  return Object.fromEntries(
    PART_NAMES.map(partName => [
      partName,
      buildExample(operation[partName].schema, '', buildPartOptions(operation, partName, options)),
    ]),
  );
}

function buildRequest(operation, { params, query, body }) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return {
    url: `${path}?${new URLSearchParams(listTextFields(query))}`,
    ...(operation.body.mediaType && encodeBody(operation.body, body)),
  };
}

function listVariantRequests(operation, { listBodies, ...options }) {
  const parts = buildExampleParts(operation, options);
  const { url } = buildRequest(operation, parts);
  const fieldRequests = PART_NAMES.flatMap(partName =>
    listNestedVariants(operation[partName].schema, '', buildPartOptions(operation, partName, options)).map(
      ({ label, value }) => ({
        label: partName + label,
        ...buildRequest(operation, { ...parts, [partName]: value }),
      }),
    ),
  );
  return [
    ...fieldRequests,
    ...(operation.body.mediaType ? listBodies(operation.body, parts.body) : []).map(payload => ({
      url,
      ...payload,
    })),
  ];
}

/** Returns a request with only the required fields. */
export function buildExampleRequest(operation, samples) {
  return buildRequest(operation, buildExampleParts(operation, { samples }));
}

/** Every optional field is present, so that the rules that compare two fields also receive the invalid value. */
export function listInvalidRequests(operation, samples) {
  const requests = listVariantRequests(operation, {
    samples,
    includesOptional: true,
    listValues: listInvalidValues,
    listBodies: listMalformedBodies,
  });
  if (operation.path.includes('{')) {
    requests.push({
      label: 'params with a truncated escape',
      url: operation.path.replace(/\{\w+\}/g, '%E0%A'),
    });
  }
  return requests;
}

/** Only the required fields are present, so that most requests reach the handler. */
export function listExtremeRequests(operation, samples) {
  return listVariantRequests(operation, {
    samples,
    listValues: listExtremeValues,
    listBodies: listExtremeUploads,
  });
}
