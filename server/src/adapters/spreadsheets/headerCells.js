// A header cell is `{ index, name, label, shortLabel }`. Both labels are normalized, the short one without a remark.
import { normalizeLabel } from './labels.js';

const MAX_HEADER_LENGTH = 100;

function listNames(row) {
  return Array.from(row.cells, cell => String(cell ?? '').slice(0, MAX_HEADER_LENGTH));
}

function toShortLabel(name) {
  return normalizeLabel(name.replace(/[(（[【].*[)）\]】]/s, ''));
}

/** A header such as "电话" takes a qualifier such as "紧急联系人" if together they form one of `knownLabels`. */
function buildHeaderCell({ index, ownName, qualifiers }, knownLabels) {
  const name =
    qualifiers
      .filter(Boolean)
      .flatMap(qualifier => [`${qualifier} ${ownName}`, `${ownName} ${qualifier}`])
      .find(qualifiedName => knownLabels.has(toShortLabel(qualifiedName))) ?? ownName;
  return { index, name, label: normalizeLabel(name), shortLabel: toShortLabel(name) };
}

/** True if `upperRow` can be the first of two header rows: it has several labels, and one spans columns of `row`. */
export function isGroupRow(upperRow, row) {
  const names = listNames(upperRow).filter(Boolean);
  return (
    names.length > 1 &&
    !names.some(name => /[:：]/.test(name)) &&
    row.cells.some((cell, index) => cell !== undefined && upperRow.cells[index] === undefined)
  );
}

/** A header is qualified by its group in `groupRow` and, if it is a repetition, by the two headers before it. */
export function listHeaderCells({ row, groupRow = { cells: [] } }, knownLabels) {
  const names = listNames(row);
  const groupNames = listNames(groupRow);
  const earlierNames = new Set();
  const headerCells = [];
  let groupName;
  for (let index = 0; index < Math.max(names.length, groupNames.length); index += 1) {
    groupName = groupNames[index] || groupName;
    const ownName = names[index] || groupNames[index];
    if (ownName) {
      const precedingNames = earlierNames.has(ownName) ? headerCells.slice(-2).map(cell => cell.name) : [];
      headerCells.push(
        buildHeaderCell({ index, ownName, qualifiers: [groupName, ...precedingNames] }, knownLabels),
      );
      earlierNames.add(ownName);
    }
  }
  return headerCells;
}
