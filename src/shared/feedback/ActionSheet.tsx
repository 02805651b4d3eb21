import type { ReactElement, ReactNode } from 'react';

import type { IconName } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';
import { motion } from '@/src/theme';

import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  isHidden?: boolean;
  /** For a sheet or a system picker: delays `onPress` until this sheet has closed, as iOS needs. */
  opensSheet?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'subtitle'> {
  actions: SheetAction[];
  children?: ReactNode;
}

/** Closes when an action is chosen. */
export function ActionSheet({ actions, children, ...props }: ActionSheetProps): ReactElement {
  const visibleActions = actions.filter(({ isHidden }) => !isHidden);
  return (
    <Sheet {...props}>
      {visibleActions.length > 0 && (
        <ListGroup>
          {visibleActions.map(({ label, icon, isDestructive, opensSheet, onPress }, index) => (
            <ListRow
              key={index}
              title={label}
              titleColor={isDestructive ? 'error' : 'text'}
              leading={<IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} />}
              onPress={() => {
                props.onClose();
                if (opensSheet) setTimeout(onPress, motion.slow);
                else onPress();
              }}
            />
          ))}
        </ListGroup>
      )}
      {children}
    </Sheet>
  );
}
