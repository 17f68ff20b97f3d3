import type { ReactElement } from 'react';

import type { IconName } from '../theme/ThemeRoot';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

export interface SheetAction {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** Set on every row of a sheet that picks one option. */
  selected?: boolean;
}

interface Props {
  title: string;
  subtitle?: string;
  /** `false` entries are left out, so a row can be written `condition && { … }`. */
  actions: readonly (SheetAction | false)[];
  /** Also called before the chosen action runs. */
  onDismiss: () => void;
}

export function ActionSheet({ actions, ...sheet }: Props): ReactElement {
  return (
    <BottomSheet {...sheet}>
      {actions.map(
        (action, index) =>
          action && (
            <ListRow
              key={index}
              {...action}
              onPress={() => {
                sheet.onDismiss();
                action.onPress();
              }}
            />
          ),
      )}
    </BottomSheet>
  );
}
