import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PickerField } from '../../../components/form';
import {
  BottomSheet,
  EmptyPlaceholder,
  PagedList,
  SearchInput,
  SelectableItem,
} from '../../../components/ui';
import { useCandidate, useCandidates } from '../../../services/candidates.service';

function CandidatePickerSheet({ selectedId, onSelect, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const candidatesQuery = useCandidates({ stage: 'active', search });

  function selectCandidate(candidateId) {
    onClose();
    onSelect(candidateId);
  }

  return (
    <BottomSheet title={t('recruiting.candidate.title')} isScrollable={false} onClose={onClose}>
      <View className="px-4">
        <SearchInput placeholder={t('recruiting.candidate.searchPlaceholder')} onSearch={setSearch} />
      </View>
      <PagedList
        query={candidatesQuery}
        empty={
          <EmptyPlaceholder
            icon="search"
            title={t('common.noResults')}
            message={t('interviews.noCandidates')}
          />
        }
        renderItem={({ id, name, positionTitle, phone }) => (
          <SelectableItem
            title={name}
            subtitle={`${positionTitle} · ${phone}`}
            isSelected={id === selectedId}
            onPress={() => selectCandidate(id)}
          />
        )}
      />
    </BottomSheet>
  );
}

export function CandidateField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'candidateId' });
  const { data: candidate } = useCandidate(field.value);
  return (
    <PickerField
      label={t('recruiting.candidate.title')}
      valueText={candidate && `${candidate.name} · ${candidate.positionTitle}`}
      error={fieldState.error}
      renderPicker={closePicker => (
        <CandidatePickerSheet selectedId={field.value} onSelect={field.onChange} onClose={closePicker} />
      )}
    />
  );
}
