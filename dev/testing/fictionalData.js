import { addDays } from '@lingban/domain/dates';
import { isValidResidentId } from '@lingban/domain/identifiers/identifiers';

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `139${String(phoneCount).padStart(8, '0')}`;
}

/** Returns a distinct resident ID number with a valid checksum for each `index` under 4,000,000. */
export function buildResidentId(index) {
  const birthDate = addDays('1985-01-01', (index * 397) % 4000).replaceAll('-', '');
  const prefix = `310101${birthDate}${String(999 - Math.floor(index / 4000)).padStart(3, '0')}`;
  return [...'0123456789X'].map(checkCharacter => prefix + checkCharacter).find(isValidResidentId);
}
