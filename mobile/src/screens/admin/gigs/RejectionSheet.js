import { rejectionSchema } from '@lingban/domain/gigs/schemas';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';

export function RejectionSheet(sheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(rejectionSchema, { reason: '' });
  return (
    <FormSheet form={form} submitLabel={t('gigs.review.confirmRejection')} isDestructive {...sheetProps}>
      <FormTextInput
        name="reason"
        label={t('gigs.review.reason')}
        hint={t('gigs.review.reasonHint')}
        multiline
      />
    </FormSheet>
  );
}
