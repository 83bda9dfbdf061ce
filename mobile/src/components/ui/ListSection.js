import { Children, Fragment } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { RowSeparator } from './RowSeparator';

/** A white group of rows. `action` is `{ label, onPress }`, and `note` is shown under the rows. */
export function ListSection({ title, action, note, children }) {
  return (
    <View>
      {title && (
        <View className={`flex-row items-center justify-between px-1 ${action ? '-mt-2' : 'pb-2 pt-1'}`}>
          <AppText role="heading" variant="label" color="secondary" className="shrink">
            {title}
          </AppText>
          {action && (
            <Pressable
              role="button"
              onPress={() => action.onPress()}
              className="min-h-11 min-w-11 items-end justify-center pl-3 active:opacity-60"
            >
              <AppText variant="label" color="accent">
                {action.label}
              </AppText>
            </Pressable>
          )}
        </View>
      )}
      <View className="overflow-hidden rounded-xl bg-surface">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowSeparator />}
            {row}
          </Fragment>
        ))}
      </View>
      {Boolean(note) && (
        <AppText variant="caption" color="secondary" className="px-1 pt-2">
          {note}
        </AppText>
      )}
    </View>
  );
}
