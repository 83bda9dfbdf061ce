import { formatCity } from '@lingban/domain/employees/cities';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ui';
import { useDepartments } from '../../../services/departments.service';

/** Shows the value that new employees get for each of `blankFields`. */
export function ImportDefaultsItem({ report: { blankFields, defaults }, onPress }) {
  const { t, i18n } = useTranslation();
  const { data: departments } = useDepartments();
  const { departmentId, workerType, taxCity } = defaults;
  const valueTexts = {
    departmentId: departments?.find(({ id }) => id === departmentId)?.name,
    workerType: workerType && t(`common.workerTypes.${workerType}`),
    taxCity: taxCity && formatCity(taxCity, i18n.language),
  };
  const lines = blankFields.map(field =>
    t(`roster.blankFields.${field}`, { value: valueTexts[field] ?? t('common.notSet') }),
  );
  return (
    <ListItem
      icon="edit-3"
      color="accent"
      title={t('roster.fillBlanks')}
      subtitle={lines.join('\n')}
      onPress={onPress}
    />
  );
}
