import { poolInvitationSchema } from '@lingban/domain/referrals/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CandidatePickerSheet } from '../../../components/CandidatePickerSheet';
import { EmployeePickerSheet } from '../../../components/EmployeePickerSheet';
import { FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';
import { JoiningLinkPanel } from '../../../components/referrals/JoiningLinkPanel';
import { ListItem, ListSection, ScreenLayout } from '../../../components/ui';
import { useInviteToPool, usePoolLink } from '../../../services/talentPool.service';
import { showSuccessToast } from '../../../utils/toast';

function InvitationSheet({ invitee: { name, phone }, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(poolInvitationSchema, { phone });
  const inviteToPool = useInviteToPool();

  async function sendInvitation(values) {
    await inviteToPool.mutateAsync(values);
    showSuccessToast(t('referrals.pool.invitationSent'));
  }

  return (
    <FormSheet
      title={name ?? t('referrals.pool.bySms')}
      form={form}
      submitLabel={t('referrals.pool.sendSms')}
      onSubmit={sendInvitation}
      onClose={onClose}
    >
      <FormTextInput name="phone" label={t('referrals.pool.phone')} inputMode="tel" />
    </FormSheet>
  );
}

export function PoolInvitationScreen() {
  const { t } = useTranslation();
  const linkQuery = usePoolLink();
  const [openPicker, setOpenPicker] = useState(null);
  const [invitee, setInvitee] = useState(null);
  const pickerProps = { onSelect: setInvitee, onClose: () => setOpenPicker(null) };
  return (
    <ScreenLayout title={t('referrals.pool.invite')}>
      <ListSection title={t('referrals.pool.bySms')} note={t('referrals.pool.consentNote')}>
        <ListItem
          icon="log-out"
          title={t('referrals.pool.formerEmployee')}
          onPress={() => setOpenPicker('employee')}
        />
        <ListItem
          icon="briefcase"
          title={t('referrals.pool.candidate')}
          onPress={() => setOpenPicker('candidate')}
        />
        <ListItem
          icon="phone"
          title={t('referrals.pool.otherPerson')}
          onPress={() => setInvitee({ phone: '' })}
        />
      </ListSection>
      <JoiningLinkPanel linkQuery={linkQuery} caption={t('referrals.pool.companyCodeCaption')} />
      {openPicker === 'employee' && (
        <EmployeePickerSheet
          title={t('referrals.pool.formerEmployee')}
          filters={{ status: 'left' }}
          {...pickerProps}
        />
      )}
      {openPicker === 'candidate' && (
        <CandidatePickerSheet title={t('referrals.pool.candidate')} {...pickerProps} />
      )}
      {invitee && <InvitationSheet invitee={invitee} onClose={() => setInvitee(null)} />}
    </ScreenLayout>
  );
}
