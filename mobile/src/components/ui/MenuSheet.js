import { BottomSheet } from './BottomSheet';
import { ListItem } from './ListItem';
import { ListSection } from './ListSection';

/** Each action is `{ label, icon, onPress, isDestructive? }`, or false to leave it out. */
export function MenuSheet({ title, actions, onClose }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ListSection>
        {actions.filter(Boolean).map(action => (
          <ListItem
            key={action.label}
            icon={action.icon}
            title={action.label}
            color={action.isDestructive ? 'danger' : 'primary'}
            onPress={() => runAction(action)}
          />
        ))}
      </ListSection>
    </BottomSheet>
  );
}
