import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components/form';
import { useSelectionField } from '../../../components/form/useSelectionField';
import { RecordPickerSheet } from '../../../components/RecordPickerSheet';
import { useMembers } from '../../../services/members.service';

function UserPickerSheet(sheetProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <RecordPickerSheet
      query={useMembers({ search })}
      describeRecord={({ name, phone, role }) => ({
        title: name ?? phone,
        subtitle: t(`common.roles.${role}`),
      })}
      onSearch={setSearch}
      {...sheetProps}
    />
  );
}

/** `supervisors` gives the names of the initial IDs. */
export function SupervisorsField({ supervisors }) {
  const { t } = useTranslation();
  const { ref, selectedValues, error, selectValue, clearSelection } = useSelectionField(
    'supervisorIds',
    true,
  );
  const [namesById, setNamesById] = useState(() =>
    Object.fromEntries(supervisors.map(({ id, name }) => [id, name])),
  );
  const label = t('gigs.form.supervisors');

  function selectUser({ id, name, phone }) {
    setNamesById({ ...namesById, [id]: name ?? phone });
    selectValue(id);
  }

  return (
    <PickerField
      ref={ref}
      label={label}
      hint={t('gigs.form.supervisorsHint')}
      valueText={selectedValues.map(id => namesById[id]).join(t('common.listSeparator'))}
      error={error}
      isOptional
      onClear={clearSelection}
      renderPicker={closePicker => (
        <UserPickerSheet
          title={label}
          selectedIds={selectedValues}
          isMultiple
          onSelect={selectUser}
          onClose={closePicker}
        />
      )}
    />
  );
}
