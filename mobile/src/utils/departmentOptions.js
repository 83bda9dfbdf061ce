import { listDescendants } from '@lingban/domain/employees/departmentTree';

/** Returns select options in tree order, each labelled with its full path. */
export function buildDepartmentOptions(departments = []) {
  return listDescendants(departments).map(({ id, pathNames }) => ({
    value: id,
    label: pathNames.join(' / '),
  }));
}
