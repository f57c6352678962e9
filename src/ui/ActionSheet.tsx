import type { ReactNode } from 'react';

import type { Action } from './Banner';
import { RowCard } from './Card';
import type { IconSource } from './Icon';
import { ActionRow } from './Row';
import { Sheet } from './Sheet';

export interface SheetAction extends Action {
  icon: IconSource;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu of actions. It closes before it runs the chosen one. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {actions.map((action) => (
          <ActionRow
            key={action.label}
            title={action.label}
            description={action.description}
            icon={action.icon}
            color={action.isDestructive ? 'error' : 'onSurface'}
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
