import { randomUUID } from 'node:crypto';
import { groupBy, indexBy } from '@lingban/domain/collections';
import { MAX_DEPARTMENT_DEPTH, PATH_SEPARATOR } from '@lingban/domain/employees/departmentTree';
import { toComparableText } from '@lingban/domain/employees/rosterMatching';
import { departmentSchema } from '@lingban/domain/employees/schemas';

function toPathKey(pathNames) {
  return toComparableText(`/${pathNames.join('/')}`);
}

/**
 * `resolvePath(text)` returns `{ departmentId }` or `{ errorCode }` for an "A/B/C" path, and appends the
 * departments that it has to create to `newDepartments`. `departments` have `pathNames`.
 */
export function createDepartmentResolver(departments) {
  const departmentsByPath = indexBy(departments, department => toPathKey(department.pathNames));
  const departmentsByName = groupBy(departments, department => toPathKey([department.name]));
  const newDepartments = [];

  function findOrCreateDepartment(pathNames) {
    const pathKey = toPathKey(pathNames);
    if (!departmentsByPath.has(pathKey)) {
      const parentId = pathNames.length > 1 ? findOrCreateDepartment(pathNames.slice(0, -1)).id : null;
      const department = { id: randomUUID(), parentId, name: pathNames.at(-1), pathNames };
      departmentsByPath.set(pathKey, department);
      newDepartments.push(department);
    }
    return departmentsByPath.get(pathKey);
  }

  // Rosters often give only the last levels of an existing path, such as "Kitchen" for "Store/Kitchen".
  function listSuffixMatches(pathNames) {
    const pathKey = toPathKey(pathNames);
    const namesakes = departmentsByPath.has(pathKey)
      ? []
      : (departmentsByName.get(toPathKey(pathNames.slice(-1))) ?? []);
    return namesakes.filter(department => toPathKey(department.pathNames).endsWith(pathKey));
  }

  function resolvePath(text) {
    const pathNames = text
      .split(PATH_SEPARATOR)
      .map(name => name.trim())
      .filter(Boolean);
    if (pathNames.length > MAX_DEPARTMENT_DEPTH) {
      return { errorCode: 'department_too_deep' };
    }
    if (
      pathNames.length === 0 ||
      !pathNames.every(name => departmentSchema.shape.name.safeParse(name).success)
    ) {
      return { errorCode: 'roster_department_invalid' };
    }
    const matches = listSuffixMatches(pathNames);
    return matches.length > 1
      ? { errorCode: 'roster_department_ambiguous' }
      : { departmentId: (matches[0] ?? findOrCreateDepartment(pathNames)).id };
  }

  return { resolvePath, newDepartments };
}
