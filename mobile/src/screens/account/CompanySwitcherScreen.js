import { idNumberCheckSchema } from '@lingban/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSchemaForm } from '../../components/form';
import { ListSection, QueryBoundary, ScreenLayout, SelectableItem } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useOwnCompanies, useSwitchCompany } from '../../services/auth.service';
import { CompanyEntrySection } from '../auth/CompanyEntrySection';
import { IdNumberSuffixInput } from '../auth/IdNumberSuffixInput';

function IdNumberCheckSheet({ onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(idNumberCheckSchema, { idNumberSuffix: '' });
  return (
    <FormSheet
      title={t('members.account.idCheck')}
      form={form}
      submitLabel={t('common.confirm')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <IdNumberSuffixInput />
    </FormSheet>
  );
}

export function CompanySwitcherScreen({ navigation }) {
  const { t } = useTranslation();
  const currentCompanyId = useSession().company.id;
  const companiesQuery = useOwnCompanies();
  const switchCompany = useSwitchCompany();
  const [companyToVerify, setCompanyToVerify] = useState(null);

  function selectCompany(company) {
    if (company.id === currentCompanyId) {
      navigation.goBack();
    } else if (company.needsIdNumberSuffix) {
      setCompanyToVerify(company);
    } else {
      switchCompany.mutate({ companyId: company.id });
    }
  }

  return (
    <ScreenLayout title={t('members.account.switchCompany')}>
      <QueryBoundary query={companiesQuery}>
        {companies => (
          <ListSection>
            {companies.map(company => (
              <SelectableItem
                key={company.id}
                title={company.name}
                subtitle={company.needsIdNumberSuffix && t('members.account.idCheckRequired')}
                isSelected={company.id === currentCompanyId}
                disabled={switchCompany.isPending}
                onPress={() => selectCompany(company)}
              />
            ))}
          </ListSection>
        )}
      </QueryBoundary>
      <CompanyEntrySection />
      {companyToVerify && (
        <IdNumberCheckSheet
          onSubmit={values => switchCompany.mutateAsync({ ...values, companyId: companyToVerify.id })}
          onClose={() => setCompanyToVerify(null)}
        />
      )}
    </ScreenLayout>
  );
}
