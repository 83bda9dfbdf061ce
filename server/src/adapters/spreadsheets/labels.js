import { LANGUAGES } from '@lingban/domain/validation/errorMap';

/** Makes headers and choices comparable: "*Hire Date" and "hire_date" both give "hiredate". */
export function normalizeLabel(label) {
  return String(label)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** `labels` lists the Chinese label, the English label, then any aliases. */
export function selectLabel(labels, language) {
  return labels[LANGUAGES.indexOf(language)] ?? labels[0];
}
