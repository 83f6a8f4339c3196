import { signOutWarning } from '../signOutWarning';

it('tells someone offline what is unsent, that it is kept, and that signing in needs a signal', () => {
  const warning = signOutWarning({ changes: 1, uploads: 2, drafts: 0 }, true);
  expect(warning).toContain('Not sent yet: 1 change, 2 uploads. This work stays on the device');
  expect(warning).toContain('Nobody can sign in again until there is a signal.');
});

it('raises no alarm when everything has been sent', () => {
  expect(signOutWarning({ changes: 0, uploads: 0, drafts: 0 }, false)).toBe(
    'Downloaded sites and photos are removed from this device.',
  );
});
