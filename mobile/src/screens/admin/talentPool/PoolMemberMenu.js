import { toBusinessDate } from '@lingban/domain/dates';
import { poolMemberSchema } from '@lingban/domain/referrals/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';
import { IconAction, MenuSheet } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useRemovePoolMember, useUpdatePoolMember } from '../../../services/talentPool.service';
import { PartnerSelect } from '../gigs/PartnerSelect';

function PoolMemberSheet({ member: { id, name, skillTags, partnerId }, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(poolMemberSchema, { skillTags: skillTags.join(', '), partnerId });
  const updateMember = useUpdatePoolMember(id);
  return (
    <FormSheet title={name} form={form} onSubmit={updateMember.mutateAsync} onClose={onClose}>
      <FormTextInput
        name="skillTags"
        label={t('referrals.pool.skills')}
        hint={t('referrals.pool.skillsHint')}
        isOptional
      />
      <PartnerSelect hint={t('referrals.pool.partnerHint')} isOptional />
    </FormSheet>
  );
}

export function PoolMemberMenu({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const { id, name, employeeId, consentedAt } = member;
  const person = employeeId ? { employeeId } : { userId: id };
  const signer = employeeId ? person : { ...person, recipientName: name };
  const removal = useConfirmedAction(
    useRemovePoolMember(id),
    {
      title: t('referrals.pool.removeTitle', { name }),
      message: t('referrals.pool.removeMessage'),
      confirmLabel: t('referrals.pool.remove'),
      isDestructive: true,
    },
    () => navigation.goBack(),
  );
  const actions = [
    { icon: 'edit-2', label: t('referrals.pool.edit'), onPress: () => setOpenSheet('form') },
    {
      icon: 'edit-3',
      label: t('referrals.pool.sendAgreement'),
      onPress: () => navigation.navigate('DocumentForm', { ...signer, templateId: 'service_agreement' }),
    },
    {
      icon: 'archive',
      label: t('privacy.evidence.title'),
      onPress: () =>
        navigation.navigate('EvidenceExport', { ...person, name, startDate: toBusinessDate(consentedAt) }),
    },
    { icon: 'user-x', label: t('referrals.pool.remove'), isDestructive: true, onPress: removal.onPress },
  ];
  return (
    <>
      <IconAction icon="more-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet title={name} actions={actions} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'form' && <PoolMemberSheet member={member} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
