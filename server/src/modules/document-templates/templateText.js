// A template is Mustache text limited to {{field}}, {{#field}} and {{^field}}. "# " starts a heading line.
import { getTemplateField } from '@lingban/domain/documents/templateFields';
import Mustache from 'mustache';
import { ValidationError } from '../../http/errors.js';

const SECTION_TYPES = ['#', '^'];
const FIELD_NAME = /^[\p{L}\p{N} _-]{1,30}$/u;
const MAX_TAG_COUNT = 100;
const MAX_CHARACTER_COUNT = 30_000;
const MAX_LINE_COUNT = 1000;
// pdfkit's memory is quadratic in the length of unbreakable text, so a paragraph is split after 1,500 characters.
const PARAGRAPH_PART = /.{1,1500}(?:[ 。]|$)|.{1500}|^$/gsu;
// Text schemas refuse this character, so a field's value cannot turn into a heading.
const HEADING_MARK = '\u0001';

function flattenTokens(tokens) {
  return tokens
    .filter(([type]) => type !== 'text')
    .flatMap(([type, name, , , children]) => [
      { type, name },
      ...(SECTION_TYPES.includes(type) ? flattenTokens(children) : []),
    ]);
}

// Mustache's default writer caches every template forever, so each call uses a new one.
function listTags(body) {
  return flattenTokens(new Mustache.Writer().parse(body));
}

export function assertValidTemplate(body) {
  if (body.split('{{').length - 1 > MAX_TAG_COUNT) {
    throw new ValidationError('template_too_many_fields', { maxCount: MAX_TAG_COUNT }, { field: 'body' });
  }
  let tags;
  try {
    tags = listTags(body);
  } catch (cause) {
    throw new ValidationError('template_unbalanced', {}, { field: 'body', cause });
  }
  const invalidTag = tags.find(
    ({ type, name }) => !['name', ...SECTION_TYPES].includes(type) || !FIELD_NAME.test(name),
  );
  if (invalidTag) {
    throw new ValidationError(
      'template_field_invalid',
      { name: invalidTag.name.slice(0, 30) },
      { field: 'body' },
    );
  }
}

/** Returns each field name in `body` with its definition. A field that a section tests is optional. */
export function listPlaceholders(body) {
  const tags = listTags(body);
  return [...new Set(tags.map(tag => tag.name))].map(name => ({
    ...getTemplateField(name),
    name,
    isOptional: tags.some(tag => tag.name === name && SECTION_TYPES.includes(tag.type)),
  }));
}

/** Returns the dates and texts that HR enters for a document with this `body`. */
export function listFormFields(body, language) {
  return listPlaceholders(body)
    .filter(({ source }) => source === 'term' || source === 'input')
    .filter((field, index, fields) => fields.findIndex(({ key }) => key === field.key) === index)
    .map(({ key, source, isOptional, hasDefault = false, [language]: label }) => ({
      key,
      source,
      label,
      isOptional,
      hasDefault,
    }));
}

/** Returns the lines as `{ text, isHeading }`. `valuesByName` has an entry for each placeholder. */
export function fillTemplate(body, valuesByName) {
  return new Mustache.Writer()
    .render(body.replace(/^# /gm, HEADING_MARK), valuesByName, undefined, { escape: String })
    .split(/\r\n?|\n/)
    .flatMap(line => line.match(PARAGRAPH_PART))
    .map(line => ({ text: line.replaceAll(HEADING_MARK, ''), isHeading: line.startsWith(HEADING_MARK) }));
}

export function exceedsLengthLimit(lines) {
  return lines.length > MAX_LINE_COUNT || lines.map(line => line.text).join('').length > MAX_CHARACTER_COUNT;
}
