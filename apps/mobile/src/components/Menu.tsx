import { useRef, useState } from 'react';
import { Platform, View, type LayoutRectangle } from 'react-native';

import { useIsWide } from '../theme/useIsWide';
import type { Action } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Popover } from './Popover';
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
  /** The control that opened it, beside which it shows at a desk. */
  anchor?: LayoutRectangle;
  onClose: () => void;
}>;

/**
 * Keep it rendered and switch `visible`. The action waits until the sheet has gone, since iOS opens
 * no picker before then, and a browser would take the cursor out of a field that the action adds.
 */
export function MenuSheet({ title, actions, visible, anchor, onClose }: SheetProps) {
  const { run } = useAction((action: MenuAction) => action.onPress());
  const afterDismissal = useRef<MenuAction>(undefined);

  function choose(action: MenuAction) {
    onClose();
    if (Platform.OS === 'android') run(action);
    else afterDismissal.current = action;
  }

  function onDismiss() {
    if (afterDismissal.current) run(afterDismissal.current);
    afterDismissal.current = undefined;
  }

  const cover = { title, visible, onClose, onDismiss };
  const rows = offered(actions).map((action) => (
    <ListRow
      key={action.label}
      title={action.label}
      subtitle={action.description}
      icon={action.icon}
      tone={action.danger ? 'bad' : undefined}
      chevron={false}
      onPress={() => choose(action)}
    />
  ));
  return anchor ? (
    <Popover {...cover} anchor={anchor}>
      {rows}
    </Popover>
  ) : (
    <Sheet {...cover} gap="none">
      {rows}
    </Sheet>
  );
}

type Props = Readonly<{ title: string; actions: MenuActions; label?: string; icon?: IconName }>;

/** An overflow button with its sheet of actions. With no action on offer it shows nothing. */
export function Menu({ title, actions, label = 'More actions', icon = 'dots-vertical' }: Props) {
  const [open, setOpen] = useState(false);
  const [anchor, setAnchor] = useState<LayoutRectangle>();
  const button = useRef<View>(null);
  const wide = useIsWide();
  if (offered(actions).length === 0) return null;

  function show() {
    setAnchor(wide ? button.current?.getBoundingClientRect() : undefined);
    setOpen(true);
  }

  return (
    <>
      <View ref={button}>
        <IconButton icon={icon} label={label} onPress={show} />
      </View>
      <MenuSheet {...{ title, actions, anchor }} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
