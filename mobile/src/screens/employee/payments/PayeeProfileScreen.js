import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WechatLinkItem } from '../../../components/payments';
import {
  EmptyPlaceholder,
  InlineAlert,
  ListItem,
  ListSection,
  QueryBoundary,
  ScreenLayout,
} from '../../../components/ui';
import { useConsentRequest } from '../../../components/useConsentRequest';
import { useSession } from '../../../context/SessionContext';
import { usePayeeProfile } from '../../../services/payees.service';
import { AlipaySheet, BankSheet, IdentitySheet } from './PayeeProfileSheets';

export function PayeeProfileScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const profileQuery = usePayeeProfile();
  const identityConsent = useConsentRequest('id_number');
  const accountConsent = useConsentRequest('payout_account');
  const [editedSection, setEditedSection] = useState(null);
  const sheetProps = { profile: profileQuery.data, onClose: () => setEditedSection(null) };

  async function editSection(section) {
    const { requestConsent } = section === 'identity' ? identityConsent : accountConsent;
    if (await requestConsent()) {
      setEditedSection(section);
    }
  }

  function renderProfile(profile) {
    if (!profile.legalName) {
      return (
        <EmptyPlaceholder
          icon="credit-card"
          title={t('payments.payee.emptyTitle')}
          message={t('payments.payee.identityNote')}
          action={{ label: t('payments.payee.add'), onPress: () => editSection('identity') }}
        />
      );
    }
    return (
      <>
        <ListSection title={t('payments.payee.sections.identity')} note={t('payments.payee.identityNote')}>
          <ListItem
            title={profile.legalName}
            subtitle={t(`people.idTypes.${profile.idType}`)}
            value={profile.idNumber}
            onPress={() => editSection('identity')}
          />
        </ListSection>
        <ListSection title={t('payments.payee.accounts')} note={t('payments.payee.accountsNote')}>
          <ListItem
            title={t('payments.payee.sections.alipay')}
            value={profile.alipayAccount ?? t('common.notSet')}
            onPress={() => editSection('alipay')}
          />
          <ListItem
            title={t('payments.payee.sections.bank')}
            subtitle={profile.bankName}
            value={profile.bankAccount ?? t('common.notSet')}
            onPress={() => editSection('bank')}
          />
          <WechatLinkItem />
        </ListSection>
      </>
    );
  }

  return (
    <ScreenLayout title={t('payments.payee.title')} onRefresh={profileQuery.refetch}>
      {user.hasLeft && <InlineAlert message={t('payments.payee.wagesNotice')} />}
      <QueryBoundary query={profileQuery}>{renderProfile}</QueryBoundary>
      {editedSection === 'identity' && <IdentitySheet {...sheetProps} />}
      {editedSection === 'alipay' && <AlipaySheet {...sheetProps} />}
      {editedSection === 'bank' && <BankSheet {...sheetProps} />}
    </ScreenLayout>
  );
}
