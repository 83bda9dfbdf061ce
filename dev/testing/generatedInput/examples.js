// Builds a valid value for a JSON Schema, so that a request fails only because of the field under test.
import { randomUUID } from 'node:crypto';

const FORMAT_EXAMPLES = { date: '2026-01-20', time: '09:00', 'date-time': '2026-01-20T09:00:00+08:00' };
const PATTERN_EXAMPLES = ['2026-01', '1', 'a'.repeat(64), `/files/${randomUUID()}`];

// These fields have rules that JSON Schema does not express.
const NAME_EXAMPLES = [
  [/phone$|^alipayAccount$/i, '13700000001'],
  [/^bankAccount$/, '6217001213700000001'],
  [/^idNumber$/, '11010519491231002X'],
  [/^taxId$/, '91350100M000100Y43'],
  [/^code$/, '123456'],
  [/Rate$/, '0.05'],
];

export function listTypes(schema) {
  return schema.anyOf?.flatMap(listTypes) ?? [schema.type].flat();
}

/** Returns the first alternative of a union, which is the one that examples and variants follow. */
export function getMainSchema(schema) {
  return schema.anyOf?.[0] ?? schema;
}

function buildTextExample(schema, name) {
  if (schema.format) {
    return schema.format === 'uuid' ? randomUUID() : FORMAT_EXAMPLES[schema.format];
  }
  const namedExample = NAME_EXAMPLES.find(([namePattern]) => namePattern.test(name))?.[1] ?? '100';
  return [namedExample, ...PATTERN_EXAMPLES].find(example => new RegExp(schema.pattern).test(example));
}

/** `options` is `{ findSample(name), includesOptional }`. `findSample` may return an existing record's ID. */
export function buildExample(schema, name, options) {
  const mainSchema = getMainSchema(schema);
  const knownValue = options.findSample(name) ?? mainSchema.enum?.[0];
  if (knownValue !== undefined) {
    return knownValue;
  }
  switch (listTypes(mainSchema)[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(mainSchema.properties ?? {})
          .filter(
            ([key, property]) =>
              !property.contentSchema && (options.includesOptional || mainSchema.required?.includes(key)),
          )
          .map(([key, property]) => [key, buildExample(property, key, options)]),
      );
    case 'array':
      return [buildExample(mainSchema.items, getItemName(name), options)];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return Math.max(1, mainSchema.minimum ?? 1);
    default:
      return buildTextExample(mainSchema, name);
  }
}

export function getItemName(arrayName) {
  return arrayName.replace(/s$/, '');
}
