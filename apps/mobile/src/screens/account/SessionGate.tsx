import { useState } from 'react';

import { useSession, useSessionState } from '../../application/session';
import { Button } from '../../components/Button';
import { FrontPage } from '../../components/FrontPage';
import { Loading } from '../../components/Loading';
import { AppNavigator } from '../../navigation/AppNavigator';
import { useHeadStart } from '../../navigation/preloading';
import { usePasswordLink } from '../../navigation/usePasswordLink';
import { SetPasswordPage } from '../people/SetPasswordPage';

const OBSTACLES = {
  elsewhere: {
    title: 'Open in another tab',
    message:
      'Emberseal works in one tab at a time, so that nothing is saved twice. Your work is safe.',
    action: 'Use it here',
  },
  newerStore: {
    title: 'Update Emberseal',
    message:
      'The data on this device was saved by a newer version. It has not been touched. Update the app to open it.',
    action: 'Try again',
  },
  unreadable: {
    title: 'Storage could not be read',
    message:
      'Nothing has been changed or removed. Restart this device and try again. Do not reinstall the app or clear its data, or unsent work will be lost.',
    action: 'Try again',
  },
};

/** Shows the app once the device's store is open, or says what is in the way. */
export function SessionGate() {
  useHeadStart();
  const session = useSession();
  const state = useSessionState();
  const { code, leave } = usePasswordLink();
  const [used, setUsed] = useState(false);
  if (state.phase === 'open' && !used) setUsed(true);

  if (state.phase === 'starting') return <Loading label="Opening Emberseal" />;
  if (state.phase === 'elsewhere' || state.phase === 'failed') {
    const { action, ...words } = OBSTACLES[state.phase === 'failed' ? state.because : state.phase];
    return (
      <FrontPage {...words}>
        <Button label={action} onPress={() => session.start()} />
      </FrontPage>
    );
  }
  if (code !== null) return <SetPasswordPage key={code} code={code} onLeave={leave} />;
  return <AppNavigator afterSignOut={used && state.phase === 'signedOut'} />;
}
