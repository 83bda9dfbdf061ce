import { useState } from 'react';
import { useCandidates } from '../services/candidates.service';
import { joinDetails } from '../utils/joinDetails';
import { RecordPickerSheet } from './RecordPickerSheet';

export function CandidatePickerSheet({ filters, ...sheetProps }) {
  const [search, setSearch] = useState('');
  return (
    <RecordPickerSheet
      query={useCandidates({ ...filters, search })}
      describeRecord={({ name, positionTitle, phone }) => ({
        title: name,
        subtitle: joinDetails(positionTitle, phone),
      })}
      onSearch={setSearch}
      {...sheetProps}
    />
  );
}
