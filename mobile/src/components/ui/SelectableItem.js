import { ListItem } from './ListItem';
import { OutlineIcon } from './OutlineIcon';

export function SelectableItem({ isSelected, isMultiple = false, ...itemProps }) {
  const markerProps = isMultiple
    ? {
        role: 'checkbox',
        leading: (
          <OutlineIcon
            name={isSelected ? 'check-square' : 'square'}
            color={isSelected ? 'accent' : 'tertiary'}
          />
        ),
      }
    : { role: 'radio', status: isSelected && <OutlineIcon name="check" color="accent" /> };
  return <ListItem aria-checked={isSelected} hasChevron={false} {...markerProps} {...itemProps} />;
}
