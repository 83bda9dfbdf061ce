import { normalizePhone } from '@lingban/domain/identifiers/phone';
import { pinyin } from 'pinyin-pro';

/** Returns the keys that sort and search a name: "单文静" gives "shanwenjing" and "swj". */
export function buildNameSearchKeys(name) {
  const syllables = pinyin(name, { toneType: 'none', surname: 'head', nonZh: 'consecutive', v: true })
    .toLowerCase()
    .split(/[\s·]+/)
    .filter(Boolean);
  return {
    namePinyin: syllables.join('') || name,
    nameInitials: syllables.map(([initial]) => initial).join(''),
  };
}

/** Returns the text to find in `search_text`: "Wang Zhe" gives "wangzhe", and a full phone number its stored form. */
export function normalizeSearch(search) {
  return normalizePhone(search) ?? search.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}
