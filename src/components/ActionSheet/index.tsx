import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {useDeferredAction} from 'components/Sheet/useDeferredAction';
import type {LucideIcon} from 'lucide-react-native';

export type SheetAction = {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isSelected?: boolean;
  onPress: () => void;
};

type Props = {
  isVisible: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
};

/** Calls `onClose`, and runs the chosen action once the sheet is hidden. Keep it mounted until then. */
export function ActionSheet({isVisible, title, actions, onClose}: Props) {
  const {deferAction, runPendingAction} = useDeferredAction(onClose);
  return (
    <Sheet
      variant="rows"
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={runPendingAction}>
      {actions.map(({label, onPress, ...rowProps}) => (
        <ListRow
          key={label}
          title={label}
          onPress={() => deferAction(onPress)}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
