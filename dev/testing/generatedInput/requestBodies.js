// A payload is `{ body, contentType? }`. The body of a form is a FormData or a URLSearchParams.
export const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';
const MULTIPART_TYPE = 'multipart/form-data';

const OVERSIZED_BODY = Buffer.alloc(1024 * 1024 + 1, ' ');
const OVERSIZED_FILE = new Blob([Buffer.alloc(20 * 1024 * 1024 + 1, 'a')]);
const TEXT_FILE = new Blob(['text']);
const TRUNCATED_PART = '--boundary\r\nContent-Disposition: form-data; name="name"\r\n\r\ntext';

/** Returns the `[name, text]` pairs of a query or a form. An array becomes a repeated field. */
export function listTextFields(fields) {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map(item => [name, String(item)]));
}

function buildFormData(fields, files) {
  const formData = new FormData();
  [...listTextFields(fields), ...files].forEach(part => formData.append(...part));
  return formData;
}

function findFileField(schema) {
  return Object.keys(schema.properties).find(name => schema.properties[name].format === 'binary');
}

export function encodeBody({ mediaType, schema }, fields) {
  switch (mediaType) {
    case MULTIPART_TYPE:
      return { body: buildFormData(fields, [[findFileField(schema), TEXT_FILE, 'notes.txt']]) };
    case FORM_TYPE:
      return { body: new URLSearchParams(listTextFields(fields)) };
    default:
      return { body: JSON.stringify(fields), contentType: JSON_TYPE };
  }
}

function listMalformedUploads(schema, fields) {
  const fileField = findFileField(schema);
  const textFile = [fileField, TEXT_FILE, 'notes.txt'];
  return [
    { label: 'no boundary', body: TRUNCATED_PART, contentType: MULTIPART_TYPE },
    { label: 'a truncated part', body: TRUNCATED_PART, contentType: `${MULTIPART_TYPE}; boundary=boundary` },
    { label: 'a file in another field', body: buildFormData(fields, [textFile.with(0, 'unknownField')]) },
    { label: 'two files', body: buildFormData(fields, [textFile, textFile]) },
    { label: 'an oversized file', body: buildFormData(fields, [textFile.with(1, OVERSIZED_FILE)]) },
  ];
}

/** Returns payloads that are invalid as a whole. `fields` is a valid body. */
export function listMalformedBodies({ mediaType, schema }, fields) {
  const oversizedBody = { label: 'an oversized body', body: OVERSIZED_BODY, contentType: mediaType };
  const json = JSON.stringify(fields);
  switch (mediaType) {
    case MULTIPART_TYPE:
      return listMalformedUploads(schema, fields);
    case FORM_TYPE:
      return [oversizedBody, { label: 'too many fields', body: 'a=1&'.repeat(2000), contentType: FORM_TYPE }];
    default:
      return [
        oversizedBody,
        { label: 'truncated JSON', body: json.slice(0, -1), contentType: JSON_TYPE },
        { label: 'an array', body: `[${json}]`, contentType: JSON_TYPE },
        { label: 'another media type', body: json, contentType: FORM_TYPE },
      ];
  }
}

/** Returns well-formed uploads of unusual files, or nothing for another media type. */
export function listExtremeUploads({ mediaType, schema }, fields) {
  if (mediaType !== MULTIPART_TYPE) {
    return [];
  }
  return [
    ['an empty file', '', 'empty.csv'],
    ['a truncated archive', 'PK\u0003\u0004', 'roster.xlsx'],
    ['a truncated PDF', '%PDF-1.7', 'resume.pdf'],
    ['a long file name with a path', 'text', `../${'名'.repeat(1000)}.txt`],
    ['a NUL in the file name', 'text', 'a\u0000.txt'],
  ].map(([label, content, fileName]) => ({
    label,
    body: buildFormData(fields, [[findFileField(schema), new Blob([content]), fileName]]),
  }));
}
