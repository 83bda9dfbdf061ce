import { useTranslation } from 'react-i18next';
import { useRevealField } from '../../services/employees.service';
import { IconAction, ListItem } from '../ui';

/** Shows the masked `field` of `employee`, and fetches the full number on request. */
export function MaskedNumberItem({ employee, field, title }) {
  const { t } = useTranslation();
  const reveal = useRevealField(employee.id);
  if (!employee[field]) {
    return <ListItem title={title} value={t('common.notSet')} />;
  }
  const accessory = reveal.isSuccess ? (
    <IconAction
      icon="eye-off"
      color="accent"
      label={t('people.hideNumber', { title })}
      onPress={reveal.reset}
    />
  ) : (
    <IconAction
      icon="eye"
      color="accent"
      label={t('people.showNumber', { title })}
      isDisabled={reveal.isPending}
      onPress={() => reveal.mutate(field)}
    />
  );
  return <ListItem title={title} subtitle={reveal.data?.value ?? employee[field]} accessory={accessory} />;
}
