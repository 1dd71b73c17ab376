import { useRef } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  actions: SheetAction[];
}

/** Runs the chosen action after it has closed, so an action may open another sheet or a picker. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const chosenActionRef = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction) {
    chosenActionRef.current = action;
    sheetProps.onClose();
  }

  function runChosenAction() {
    chosenActionRef.current?.onPress();
    chosenActionRef.current = null;
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            titleColor={action.isDestructive ? 'danger' : 'foreground'}
            leading={
              <IconCircle icon={action.icon} tone={action.isDestructive ? 'danger' : 'primary'} />
            }
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
