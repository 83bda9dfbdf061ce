import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployeePickerSheet } from '../../../components/EmployeePickerSheet';
import { InlineAlert, ListItem, ListSection, OptionSheet, useConfirmation } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useChangeMemberAccess, useRemoveMember } from '../../../services/members.service';
import { showSuccessToast } from '../../../utils/toast';
import { useSoleAdmin } from './managerPermissions';
import { useRoleOptions } from './useRoleOptions';

export function MemberActions({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const roleOptions = useRoleOptions();
  const isSoleAdmin = useSoleAdmin()?.id === member.id;
  const changeAccess = useChangeMemberAccess(member.id);
  const removeMember = useRemoveMember(member.id);
  const [openSheet, setOpenSheet] = useState(null);
  const name = member.name ?? member.phone;

  async function confirmAccessChange(access, confirmation) {
    if (await requestConfirmation({ confirmLabel: t('common.confirm'), ...confirmation })) {
      changeAccess.mutate(access, { onSuccess: () => showSuccessToast(t('common.saved')) });
    }
  }

  function changeRole(role) {
    if (role !== member.role) {
      const title = t('members.member.changeRoleTitle', { name, role: t(`common.roles.${role}`) });
      confirmAccessChange({ role }, { title, message: t(`members.roleDescriptions.${role}`) });
    }
  }

  function linkEmployee(employee) {
    const message = t('members.member.linkMessage', { phone: member.phone, name: employee.name });
    confirmAccessChange({ employeeId: employee.id }, { title: t('members.member.link'), message });
  }

  function unlinkEmployee() {
    const message = t('members.member.unlinkMessage', { phone: member.phone, name });
    confirmAccessChange({ employeeId: null }, { title: t('members.member.unlink'), message });
  }

  const removeAction = useConfirmedAction(
    removeMember,
    {
      title: t('members.member.removeTitle', { name }),
      message: t('members.member.removeMessage'),
      confirmLabel: t('members.member.removeConfirm'),
      isDestructive: true,
    },
    () => navigation.goBack(),
  );

  return (
    <>
      <ListSection note={!member.employeeId && t('members.employeeRecordHint')}>
        {!isSoleAdmin && (
          <ListItem
            icon="key"
            color="accent"
            title={t('members.member.changeRole')}
            onPress={() => setOpenSheet('role')}
          />
        )}
        {member.employeeId ? (
          <ListItem icon="slash" color="accent" title={t('members.member.unlink')} onPress={unlinkEmployee} />
        ) : (
          <ListItem
            icon="link"
            color="accent"
            title={t('members.member.link')}
            onPress={() => setOpenSheet('employee')}
          />
        )}
      </ListSection>
      {isSoleAdmin ? (
        <InlineAlert message={t('members.member.soleAdmin')} />
      ) : (
        <ListSection>
          <ListItem
            icon="user-x"
            color="danger"
            title={t('members.member.remove')}
            onPress={removeAction.onPress}
          />
        </ListSection>
      )}
      {openSheet === 'role' && (
        <OptionSheet
          title={t('members.member.changeRole')}
          options={roleOptions}
          selectedValues={[member.role]}
          onSelect={changeRole}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'employee' && (
        <EmployeePickerSheet
          title={t('members.member.link')}
          onSelect={linkEmployee}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
