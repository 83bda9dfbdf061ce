import { groupBy } from '../collections.js';

export const MAX_DEPARTMENT_DEPTH = 20;
export const PATH_SEPARATOR = /[/／]/;

/**
 * Returns the departments below `rootId` (null for all) with each parent before its children.
 * Each gets `pathNames`, the names from the level below `rootId` down to itself.
 */
export function listDescendants(departments, rootId = null) {
  const childrenByParentId = groupBy(departments, department => department.parentId);

  function listLevel(parentId, parentPathNames) {
    return (childrenByParentId.get(parentId) ?? []).flatMap(department => {
      const pathNames = [...parentPathNames, department.name];
      return [{ ...department, pathNames }, ...listLevel(department.id, pathNames)];
    });
  }

  return listLevel(rootId, []);
}

export function getSubtreeIds(departments, rootId) {
  return [rootId, ...listDescendants(departments, rootId).map(department => department.id)];
}
