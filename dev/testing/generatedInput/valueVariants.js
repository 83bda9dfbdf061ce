// A variant is `{ label, value }`: an example of a JSON Schema in which one field is replaced.
import { buildExample, getItemName, getMainSchema, listTypes } from './examples.js';

const UNDECLARED_MAX_LENGTH = 5000;
const WRONG_TYPE_VALUES = [
  [['string'], 'text'],
  [['number', 'integer'], 7],
  [['object'], { length: 1, toString: 1 }],
  [['boolean'], true],
];
const MALFORMED_TEXTS = { date: '2026-02-30', time: '24:60', 'date-time': '2026-01-20T25:00:00Z' };
const EXTREME_TEXTS = {
  date: ['0000-01-01', '1900-01-01', '2099-12-31'],
  'date-time': ['1970-01-01T00:00:00+23:59', '2099-12-31T23:59:59-23:59'],
  uuid: ['00000000-0000-0000-0000-000000000000'],
  time: ['00:00'],
};
// A NUL, an unpaired surrogate, and characters that are special in SQL, LIKE, HTML and templates.
const SPECIAL_TEXTS = ['1\u0000', '1\uD800', `'"%_\\<{{`];
const EXTREME_MONTHS = ['2000-01', '2099-12'];
const EXTREME_AMOUNTS = ['text', -1, 0, '999999999.99', 1e308];

function listOutOfRangeValues(schema, example) {
  switch (listTypes(schema)[0]) {
    case 'string':
      return schema.format || schema.pattern || schema.enum
        ? [MALFORMED_TEXTS[schema.format] ?? 'not valid!']
        : ['9'.repeat((schema.maxLength ?? UNDECLARED_MAX_LENGTH) + 1)];
    case 'integer':
    case 'number':
      return [(schema.minimum ?? -Number.MAX_VALUE) - 1, (schema.maximum ?? Number.MAX_VALUE) + 1];
    case 'array':
      return [Array((schema.maxItems ?? UNDECLARED_MAX_LENGTH) + 1).fill(example[0])];
    default:
      return [];
  }
}

/** Values that the schema rejects. In a path, query or form, which `isText`, the only other type is a repeated field. */
export function listInvalidValues(schema, { example, isRequired, isText }) {
  const types = listTypes(schema);
  const wrongTypeValues = WRONG_TYPE_VALUES.filter(
    ([valueTypes]) => !valueTypes.some(type => types.includes(type)),
  )
    .map(([, value]) => value)
    .slice(0, 2);
  return [
    ...(isText ? [['not', 'valid!']] : wrongTypeValues),
    ...(isText || types.includes('null') ? [] : [null]),
    ...(isRequired ? [undefined] : []),
    ...(types.includes('integer') ? [example + 0.5] : []),
    ...listOutOfRangeValues(getMainSchema(schema), example),
  ];
}

/** Values that the schema allows, but that a calculation or a column might not. */
export function listExtremeValues(schema) {
  const types = listTypes(schema);
  const { format, pattern, minimum, maximum, enum: choices } = getMainSchema(schema);
  if (choices) {
    return [];
  }
  if (pattern) {
    return EXTREME_MONTHS.filter(month => new RegExp(pattern).test(month));
  }
  if (types.includes('string')) {
    return types.includes('number') ? EXTREME_AMOUNTS : (EXTREME_TEXTS[format] ?? SPECIAL_TEXTS);
  }
  return types.includes('array') ? [[]] : [minimum, maximum].filter(limit => limit !== undefined);
}

function listPropertyVariants(schema, example, options) {
  const properties = { ...schema.properties };
  if (schema.additionalProperties) {
    properties.key = schema.additionalProperties;
  }
  return Object.entries(properties)
    .filter(([, property]) => property.format !== 'binary')
    .flatMap(([key, property]) =>
      listVariants(property, key, { ...options, isRequired: schema.required?.includes(key) }).map(
        ({ label, value }) => ({
          label: `.${key}${label}`,
          value: { ...example, [key]: value },
        }),
      ),
    );
}

function listCursorVariants({ prefixItems }, options) {
  const sortKey = prefixItems.map(item => buildExample(item, '', options));
  return prefixItems.flatMap((item, index) =>
    listVariants(item, '', { ...options, isRequired: false, isText: false }).map(({ label, value }) => ({
      label: `[${index}]${label}`,
      value: Buffer.from(JSON.stringify(sortKey.with(index, value))).toString('base64url'),
    })),
  );
}

/** Returns the variants of the fields, items or cursor values inside `schema`. */
export function listNestedVariants(schema, name, options) {
  if (schema.contentSchema) {
    return listCursorVariants(schema.contentSchema, options);
  }
  if (schema.items) {
    return listVariants(schema.items, getItemName(name), { ...options, isRequired: false }).map(
      ({ label, value }) => ({
        label: `[0]${label}`,
        value: [value],
      }),
    );
  }
  return listPropertyVariants(schema, buildExample(schema, name, options), options);
}

/** `options.listValues` is listInvalidValues or listExtremeValues. */
function listVariants(schema, name, options) {
  const values = options.listValues(schema, { ...options, example: buildExample(schema, name, options) });
  return [
    ...values.map(value => ({ label: ` = ${JSON.stringify(value)?.slice(0, 40)}`, value })),
    ...listNestedVariants(getMainSchema(schema), name, options),
  ];
}
