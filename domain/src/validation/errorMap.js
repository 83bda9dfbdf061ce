export const LANGUAGES = ['zh', 'en'];

const REQUIRED = { zh: '请填写此项', en: 'This is required' };
const INVALID = { zh: '格式不正确', en: 'This value is not valid' };
const INVALID_CHOICE = { zh: '请从列表中选择', en: 'Choose one of the options' };
const FORMAT_TEXTS = {
  uuid: INVALID_CHOICE,
  date: { zh: '请输入有效的日期', en: 'Enter a valid date' },
  datetime: { zh: '请输入有效的日期和时间', en: 'Enter a valid date and time' },
  time: { zh: '请输入有效的时间', en: 'Enter a valid time' },
  url: { zh: '请输入有效的链接', en: 'Enter a valid link' },
};

/** Builds the options of `.refine()` or `addIssue()` from `texts`, which is `{ zh, en }`. */
export function describeIssue(texts, path = []) {
  return { code: 'custom', params: texts, path };
}

function getMinimumTexts({ origin, minimum, inclusive }) {
  if (origin === 'string') {
    return minimum === 1
      ? REQUIRED
      : { zh: `至少 ${minimum} 个字符`, en: `Enter at least ${minimum} characters` };
  }
  if (origin === 'array') {
    return { zh: `至少需要 ${minimum} 项`, en: `Add at least ${minimum}` };
  }
  return inclusive
    ? { zh: `不能小于 ${minimum}`, en: `Must be at least ${minimum}` }
    : { zh: `必须大于 ${minimum}`, en: `Must be more than ${minimum}` };
}

function getMaximumTexts({ origin, maximum }) {
  if (origin === 'string') {
    return { zh: `最多 ${maximum} 个字符`, en: `Enter at most ${maximum} characters` };
  }
  if (origin === 'array') {
    return { zh: `最多 ${maximum} 项`, en: `Add at most ${maximum}` };
  }
  return { zh: `不能大于 ${maximum}`, en: `Must be at most ${maximum}` };
}

function getIssueTexts(issue) {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return REQUIRED;
  }
  switch (issue.code) {
    case 'custom':
      return issue.params ?? INVALID;
    case 'too_small':
      return getMinimumTexts(issue);
    case 'too_big':
      return getMaximumTexts(issue);
    case 'invalid_value':
      return INVALID_CHOICE;
    case 'invalid_format':
      return FORMAT_TEXTS[issue.format] ?? INVALID;
    default:
      return INVALID;
  }
}

/** Returns zod's `error` option, which replaces the built-in messages with text for the app's users. */
export function createErrorMap(language) {
  return issue => getIssueTexts(issue)[language];
}
