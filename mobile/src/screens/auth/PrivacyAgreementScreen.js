import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ActionButton, IconAction, InlineAlert } from '../../components/ui';
import { PrivacyNoticeScreen } from './PrivacyNoticeScreen';

export function PrivacyAgreementScreen({ onAgree }) {
  const { t } = useTranslation();
  const [isLanguageOpen, setLanguageOpen] = useState(false);
  const [hasDeclined, setDeclined] = useState(false);
  const footer = (
    <>
      {hasDeclined && <InlineAlert message={t('privacy.notice.declined')} />}
      <ActionButton label={t('privacy.notice.agree')} onPress={onAgree} />
      {!hasDeclined && (
        <ActionButton variant="text" label={t('privacy.notice.decline')} onPress={() => setDeclined(true)} />
      )}
    </>
  );
  return (
    <>
      <PrivacyNoticeScreen
        actions={<IconAction icon="globe" label={t('auth.language')} onPress={() => setLanguageOpen(true)} />}
        footer={footer}
      />
      {isLanguageOpen && <LanguageSheet onClose={() => setLanguageOpen(false)} />}
    </>
  );
}
