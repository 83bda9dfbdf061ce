import { isValidTaxId } from '@lingban/domain/identifiers/identifiers';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ui';

/** Returns a function that resolves to true if `taxId` passes its checksum, or the user confirms it. */
export function useTaxIdConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return async taxId =>
    isValidTaxId(taxId) ||
    requestConfirmation({
      title: t('auth.taxIdWarningTitle'),
      message: t('auth.taxIdWarningMessage', { taxId }),
      confirmLabel: t('auth.continueAnyway'),
    });
}
