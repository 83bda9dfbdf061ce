import { useDepartments } from '../../services/departments.service';
import { buildDepartmentOptions } from '../../utils/departmentOptions';
import { FormSelect } from './FormSelect';

export function FormDepartmentSelect(props) {
  const { data: departments } = useDepartments();
  return <FormSelect options={buildDepartmentOptions(departments)} {...props} />;
}
