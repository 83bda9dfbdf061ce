const ENGLISH_TITLES = new Map(
  Object.entries({
    劳动合同: 'Fixed-term contract',
    非全日制用工协议: 'Part-time agreement',
    劳务服务协议: 'Service agreement',
    在职证明: 'Employment certificate',
    收入证明: 'Income certificate',
    离职证明: 'Leaving certificate',
    确认书: 'Confirmation',
  }),
);

/** Translates the title of a built-in template for display. A title that a user typed, as on a paper document, is kept. */
export function formatDocumentTitle({ title, hasCustomTitle }, language) {
  return language === 'en' && !hasCustomTitle ? (ENGLISH_TITLES.get(title) ?? title) : title;
}

/** Returns the stored titles whose translation into `language` contains `search`. */
export function findTitlesByTranslation(search, language) {
  if (language !== 'en') {
    return [];
  }
  return [...ENGLISH_TITLES]
    .filter(([, englishTitle]) => englishTitle.toLowerCase().includes(search.toLowerCase()))
    .map(([title]) => title);
}
