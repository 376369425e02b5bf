import type {ReactNode} from 'react';
import {DividedStack, IconTile, ListRow} from '../ui';
import type {IconName} from '../ui';
import {useCloseOverlay} from './overlayContext';
import {Sheet} from './Sheet';
import {SheetContent} from './SheetContent';

export interface MenuAction {
  label: string;
  hint?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  actions: readonly MenuAction[];
}

/** The actions behind a header's More button. */
export function MenuSheet({title, actions}: Props): ReactNode {
  const closeOverlay = useCloseOverlay();
  return (
    <Sheet title={title}>
      <SheetContent>
        <DividedStack>
          {actions.map(({label, hint, icon, isDestructive, onPress}) => (
            <ListRow
              key={label}
              title={label}
              subtitle={hint}
              leading={
                <IconTile
                  icon={icon}
                  tone={isDestructive ? 'danger' : 'brand'}
                />
              }
              onPress={() => {
                closeOverlay();
                onPress();
              }}
            />
          ))}
        </DividedStack>
      </SheetContent>
    </Sheet>
  );
}
