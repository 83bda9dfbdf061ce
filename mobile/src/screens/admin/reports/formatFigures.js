// Largest first.
const COMPACT_UNITS = {
  zh: [
    { size: 100_000_000, suffix: '亿' },
    { size: 10_000, suffix: '万' },
  ],
  en: [
    { size: 1_000_000, suffix: 'M' },
    { size: 1000, suffix: 'k' },
  ],
};

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

/** For an axis: 125000 gives "12.5万" or "125k". */
export function formatCompactNumber(value, language) {
  const unit = COMPACT_UNITS[language].find(({ size }) => Math.abs(value) >= size);
  return `${Number((value / (unit?.size ?? 1)).toFixed(2))}${unit?.suffix ?? ''}`;
}

export function formatPercent(fraction) {
  return `${roundToTenth(fraction * 100)}%`;
}
