import {
  convertPastedCoordinates,
  COORDINATE_SOURCES,
  pastedCoordinatesSchema,
} from '@lingban/domain/sites/coordinates';
import { useTranslation } from 'react-i18next';
import { buildTranslatedOptions } from '../../utils/translatedOptions';
import { FormSegmentedControl } from './FormSegmentedControl';
import { FormSheet } from './FormSheet';
import { FormTextInput } from './FormTextInput';
import { useSchemaForm } from './useSchemaForm';

/** Calls `onConvert` with the WGS-84 position of coordinates pasted from a map. */
export function CoordinatesSheet({ onConvert, onClose }) {
  const { t } = useTranslation();
  // `source` has no default, because a wrong one moves the site by hundreds of metres without any sign.
  const form = useSchemaForm(pastedCoordinatesSchema, { source: null, text: '' });
  return (
    <FormSheet
      title={t('scheduling.site.paste')}
      form={form}
      submitLabel={t('common.confirm')}
      onSubmit={values => onConvert(convertPastedCoordinates(values))}
      onClose={onClose}
    >
      <FormSegmentedControl
        name="source"
        label={t('scheduling.site.source')}
        options={buildTranslatedOptions(t, 'scheduling.site.sources', COORDINATE_SOURCES)}
      />
      <FormTextInput
        name="text"
        label={t('scheduling.site.coordinates')}
        hint={t('scheduling.site.coordinatesHint')}
        placeholder="121.4782,31.2285"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
