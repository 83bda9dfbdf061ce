import { groupBy } from '@lingban/domain/collections';

/** Returns select options in tree order, each labelled with its full path. */
export function buildDepartmentOptions(departments = []) {
  const childrenByParentId = groupBy(departments, department => department.parentId);

  function listOptions(parentId, parentPath) {
    return (childrenByParentId.get(parentId) ?? []).flatMap(({ id, name }) => [
      { value: id, label: `${parentPath}${name}` },
      ...listOptions(id, `${parentPath}${name} / `),
    ]);
  }

  return listOptions(null, '');
}
