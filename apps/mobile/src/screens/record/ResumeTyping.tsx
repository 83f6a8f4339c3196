import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useTypingShelf } from '../../application/record/myDrafts';
import { closeAbandoned } from '../../application/record/typing';
import { notifyError } from '../../components/notices';
import { draftPlace } from './draftPlace';

/** Reopens the form that was on screen when the app was killed, unless a link leads elsewhere. */
export function ResumeTyping() {
  const navigation = use(NavigationContainerRefContext);
  const shelf = useTypingShelf();
  useEffect(() => {
    const open = shelf.get().filter((typing) => typing.open);
    const [latest] = open.sort((a, b) => (b.touchedAt ?? 0) - (a.touchedAt ?? 0));
    if (latest && navigation?.getCurrentRoute()?.name === 'Portfolio') {
      const [name, params] = draftPlace(latest);
      navigation.dispatch(CommonActions.navigate(name, params));
    }
    const showing = Object.values(navigation?.getCurrentRoute()?.params ?? {});
    closeAbandoned(
      shelf,
      open.filter(({ id }) => !showing.includes(id)),
    ).catch(notifyError);
  }, [navigation, shelf]);
  return null;
}
