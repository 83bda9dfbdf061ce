import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, useConfirmation } from '../../../../components/ui';
import { useDeleteDepartment, useUpdateDepartment } from '../../../../services/departments.service';

/** Returns the `menu` element and `openMenu(department)`. `onEdit` receives the department to edit or add. */
export function useDepartmentMenu({ departments, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const updateDepartment = useUpdateDepartment();
  const deleteDepartment = useDeleteDepartment();
  const [department, setDepartment] = useState(null);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('people.deleteTitle', { name: department.name }),
      message: t('people.org.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteDepartment.mutate(department.id);
    }
  }

  function listActions() {
    const { id, parentId } = department;
    const siblings = departments.filter(sibling => sibling.parentId === parentId);
    const index = siblings.findIndex(sibling => sibling.id === id);
    const moveToIndex = sortOrder => updateDepartment.mutate({ id, sortOrder });
    const openScreen = screen => navigation.navigate(screen, { departmentId: id });
    return [
      { icon: 'user-plus', label: t('people.addEmployee'), onPress: () => openScreen('EmployeeForm') },
      { icon: 'corner-down-right', label: t('people.org.addChild'), onPress: () => onEdit({ parentId: id }) },
      { icon: 'edit-2', label: t('people.org.edit'), onPress: () => onEdit(department) },
      index > 0 && { icon: 'arrow-up', label: t('people.org.moveUp'), onPress: () => moveToIndex(index - 1) },
      index < siblings.length - 1 && {
        icon: 'arrow-down',
        label: t('people.org.moveDown'),
        onPress: () => moveToIndex(index + 1),
      },
      {
        icon: 'map-pin',
        label: t('people.assignRule.title'),
        onPress: () => openScreen('AttendanceRuleAssignment'),
      },
      {
        icon: 'send',
        label: t('people.org.inviteEveryone'),
        onPress: () => openScreen('DepartmentInvitation'),
      },
      { icon: 'trash-2', label: t('people.org.delete'), isDestructive: true, onPress: confirmDeletion },
    ];
  }

  return {
    menu: department && (
      <MenuSheet title={department.name} actions={listActions()} onClose={() => setDepartment(null)} />
    ),
    openMenu: setDepartment,
  };
}
