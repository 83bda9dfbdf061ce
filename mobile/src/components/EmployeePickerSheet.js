import { useState } from 'react';
import { useEmployees } from '../services/employees.service';
import { RecordPickerSheet } from './RecordPickerSheet';

export function EmployeePickerSheet({ filters, ...sheetProps }) {
  const [search, setSearch] = useState('');
  return (
    <RecordPickerSheet
      query={useEmployees({ ...filters, search })}
      describeRecord={({ name, departmentName }) => ({ title: name, subtitle: departmentName })}
      onSearch={setSearch}
      {...sheetProps}
    />
  );
}
