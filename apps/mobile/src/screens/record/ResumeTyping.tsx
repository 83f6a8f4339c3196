import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useKeptForms } from '../../application/keptForms';
import { useTypingShelf } from '../../application/record/myDrafts';
import { closeAbandoned, type Typing } from '../../application/record/typing';
import { notifyError } from '../../components/notices';
import { draftPlace } from './draftPlace';

/** The latest first. */
function openAmong<Form extends Pick<Typing, 'open' | 'touchedAt'>>(forms: readonly Form[]) {
  return forms.filter(({ open }) => open).sort((a, b) => (b.touchedAt ?? 0) - (a.touchedAt ?? 0));
}

/** Reopens the form that was on screen when the app was killed, unless a link leads elsewhere. */
export function ResumeTyping() {
  const navigation = use(NavigationContainerRefContext);
  const shelf = useTypingShelf();
  const forms = useKeptForms();
  useEffect(() => {
    const open = openAmong(shelf.get());
    const [form] = openAmong(forms.get());
    const others = forms.get().filter((other) => other !== form);
    Promise.all([form && forms.put({ ...form, open: false }), closeAbandoned(forms, others)]).catch(
      notifyError,
    );
    if (navigation?.getCurrentRoute()?.name === 'Portfolio') {
      // An issue may have been open on top of a record.
      for (const place of [open[0] && draftPlace(open[0]), form?.place]) {
        if (place) navigation.dispatch(CommonActions.navigate(place[0], place[1]));
      }
    }
    const showing = Object.values(navigation?.getCurrentRoute()?.params ?? {});
    closeAbandoned(
      shelf,
      open.filter(({ id }) => !showing.includes(id)),
    ).catch(notifyError);
  }, [navigation, shelf, forms]);
  return null;
}
