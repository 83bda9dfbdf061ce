import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CandidatePickerSheet } from '../../../components/CandidatePickerSheet';
import { PickerField } from '../../../components/form';
import { useCandidate } from '../../../services/candidates.service';

export function CandidateField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'candidateId' });
  const { data: candidate } = useCandidate(field.value);
  return (
    <PickerField
      ref={field.ref}
      label={t('recruiting.candidate.title')}
      valueText={candidate && `${candidate.name} · ${candidate.positionTitle}`}
      error={fieldState.error}
      renderPicker={closePicker => (
        <CandidatePickerSheet
          title={t('recruiting.candidate.title')}
          filters={{ stage: 'active' }}
          selectedIds={[field.value]}
          emptyMessage={t('interviews.noCandidates')}
          onSelect={({ id }) => field.onChange(id)}
          onClose={closePicker}
        />
      )}
    />
  );
}
