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
