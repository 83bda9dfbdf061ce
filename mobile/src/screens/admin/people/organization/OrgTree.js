import { groupBy } from '@lingban/domain/collections';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  EmptyPlaceholder,
  IconAction,
  ListItem,
  OutlineIcon,
  PagedList,
} from '../../../../components/ui';
import { useDepartments } from '../../../../services/departments.service';
import { toggleValue } from '../../../../utils/toggleValue';
import { DepartmentPeople } from './DepartmentPeople';
import { DepartmentSheet } from './DepartmentSheet';
import { useDepartmentMenu } from './useDepartmentMenu';

const INDENT_WIDTH = 16;
const MAX_INDENT_LEVEL = 6;

/** An expanded department is followed by the rows of its children, then by one row that holds its people. */
function listVisibleRows(departments, expandedIds) {
  const childrenByParentId = groupBy(departments, department => department.parentId);

  function listRows(parentId, level) {
    return (childrenByParentId.get(parentId) ?? []).flatMap(department => {
      const { id, employeeCount } = department;
      const isExpandable = employeeCount > 0 || childrenByParentId.has(id);
      const isExpanded = isExpandable && expandedIds.includes(id);
      const row = { id, department, level, isExpandable, isExpanded };
      const peopleRows =
        employeeCount > 0 ? [{ id: `${id}/people`, department, level: level + 1, isPeopleRow: true }] : [];
      return isExpanded ? [row, ...listRows(id, level + 1), ...peopleRows] : [row];
    });
  }

  return listRows(null, 0);
}

function DepartmentItem({ row: { department, isExpandable, isExpanded }, onToggle, onOpenMenu }) {
  const { t } = useTranslation();
  return (
    <ListItem
      leading={
        <OutlineIcon
          name={isExpanded ? 'chevron-down' : 'chevron-right'}
          size={18}
          color={isExpandable ? 'secondary' : 'transparent'}
        />
      }
      title={department.name}
      subtitle={t('people.headcount', { count: department.headcount })}
      aria-expanded={isExpanded}
      onPress={isExpandable ? onToggle : onOpenMenu}
      accessory={
        <IconAction
          icon="more-horizontal"
          color="secondary"
          label={t('people.org.actionsFor', { name: department.name })}
          onPress={onOpenMenu}
        />
      }
    />
  );
}

export function OrgTree() {
  const { t } = useTranslation();
  const departmentsQuery = useDepartments();
  const { data: departments } = departmentsQuery;
  const [expandedIds, setExpandedIds] = useState([]);
  const [editedDepartment, setEditedDepartment] = useState(null);
  const { menu, openMenu } = useDepartmentMenu({ departments, onEdit: setEditedDepartment });
  const addAction = { label: t('people.org.add'), onPress: () => setEditedDepartment({ parentId: null }) };

  function expandParent({ parentId }) {
    setExpandedIds([...expandedIds, parentId]);
  }

  function renderRow(row) {
    return (
      <View style={{ paddingLeft: Math.min(row.level, MAX_INDENT_LEVEL) * INDENT_WIDTH }}>
        {row.isPeopleRow ? (
          <DepartmentPeople departmentId={row.department.id} />
        ) : (
          <DepartmentItem
            row={row}
            onToggle={() => setExpandedIds(toggleValue(expandedIds, row.id))}
            onOpenMenu={() => openMenu(row.department)}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <PagedList
        query={{ ...departmentsQuery, data: departments && listVisibleRows(departments, expandedIds) }}
        header={departments?.length > 0 && <ActionButton variant="secondary" icon="plus" {...addAction} />}
        empty={
          <EmptyPlaceholder
            icon="git-branch"
            title={t('people.org.emptyTitle')}
            message={t('people.org.emptyMessage')}
            action={addAction}
          />
        }
        renderItem={renderRow}
      />
      {menu}
      {editedDepartment && (
        <DepartmentSheet
          department={editedDepartment}
          onSaved={expandParent}
          onClose={() => setEditedDepartment(null)}
        />
      )}
    </>
  );
}
