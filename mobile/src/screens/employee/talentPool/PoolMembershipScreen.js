import { poolMembershipSchema } from '@lingban/domain/referrals/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormTextInput, useSchemaForm } from '../../../components/form';
import { QueryScreen } from '../../../components/QueryScreen';
import { InlineAlert, ListItem, ListSection, useConfirmation } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useGigOverview } from '../../../services/gigAssignments.service';
import { useLeavePool, useSavePoolMembership } from '../../../services/talentPool.service';
import { showSuccessToast } from '../../../utils/toast';

function LeavingSection({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const leavePool = useLeavePool();
  const title = t('referrals.membership.leave');

  async function confirmLeaving() {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('referrals.membership.leaveMessage'),
      confirmLabel: t('common.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // A dirty form would block goBack.
      form.reset();
      leavePool.mutate(undefined, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <ListSection>
      <ListItem icon="log-out" color="danger" title={title} onPress={confirmLeaving} />
    </ListSection>
  );
}

function MembershipForm({ overview: { poolStatus, skillTags } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useSession();
  const isMember = poolStatus === 'active';
  const form = useSchemaForm(poolMembershipSchema, { skillTags: skillTags?.join(', ') ?? '' });
  const saveMembership = useSavePoolMembership(isMember);

  async function submitMembership(values) {
    await saveMembership.mutateAsync(values);
    showSuccessToast(isMember ? t('common.saved') : t('referrals.membership.joined'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('menu.talentPool')}
      form={form}
      submitLabel={isMember ? t('common.save') : t('referrals.membership.agree')}
      onSubmit={submitMembership}
    >
      <InlineAlert
        color={isMember ? 'success' : 'accent'}
        title={isMember && t('referrals.membership.joined')}
        message={t('referrals.membership.consent', { companyName: company.name })}
      />
      <FormTextInput
        name="skillTags"
        label={t('referrals.pool.skills')}
        hint={t('referrals.pool.skillsHint')}
        isOptional
      />
      {isMember && <LeavingSection form={form} />}
    </FormScreen>
  );
}

export function PoolMembershipScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('menu.talentPool')} query={useGigOverview()}>
      {overview => <MembershipForm overview={overview} />}
    </QueryScreen>
  );
}
