import { useRef, useState } from 'react';
import { Platform } from 'react-native';

import type { Action } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useAction } from './useAction';

export type MenuAction = Action & Readonly<{ description?: string; danger?: boolean }>;

/** Falsy entries are left out, so that an action can be written `mayEdit && { … }`. */
export type MenuActions = readonly (MenuAction | false | undefined)[];

const offered = (actions: MenuActions) => actions.filter((action) => typeof action === 'object');

type SheetProps = Readonly<{
  title: string;
  actions: MenuActions;
  visible: boolean;
  onClose: () => void;
}>;

/** Keep it rendered and switch `visible`: on iOS the action waits until the sheet has gone. */
export function MenuSheet({ title, actions, visible, onClose }: SheetProps) {
  const { run } = useAction((action: MenuAction) => action.onPress());
  const afterDismissal = useRef<MenuAction>(undefined);

  function choose(action: MenuAction) {
    onClose();
    if (Platform.OS === 'ios') afterDismissal.current = action;
    else run(action);
  }

  function onDismiss() {
    if (afterDismissal.current) run(afterDismissal.current);
    afterDismissal.current = undefined;
  }

  return (
    <Sheet {...{ title, visible, onClose, onDismiss }} gap="none">
      {offered(actions).map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          tone={action.danger ? 'bad' : undefined}
          chevron={false}
          onPress={() => choose(action)}
        />
      ))}
    </Sheet>
  );
}

type Props = Readonly<{ title: string; actions: MenuActions; label?: string; icon?: IconName }>;

/** An overflow button with its sheet of actions. With no action on offer it shows nothing. */
export function Menu({ title, actions, label = 'More actions', icon = 'dots-vertical' }: Props) {
  const [open, setOpen] = useState(false);
  if (offered(actions).length === 0) return null;
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setOpen(true)} />
      <MenuSheet title={title} actions={actions} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
