import { useSignOut } from '../../application/account/person';
import { signOutWarning } from '../../application/account/signOutWarning';
import { afterTap } from '../../application/afterTap';
import { useIsOffline } from '../../application/syncState';
import { Button } from '../../components/Button';
import { confirm } from '../../components/dialogs';

export function SignOutButton() {
  const { unsent, signOut } = useSignOut();
  const offline = useIsOffline();

  async function askThenSignOut() {
    const sure = await confirm({
      title: 'Sign out?',
      message: signOutWarning(unsent(), offline),
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
      danger: offline,
    });
    if (sure) await afterTap(signOut)();
  }

  return <Button variant="outlined" icon="logout" label="Sign out" onPress={askThenSignOut} />;
}
