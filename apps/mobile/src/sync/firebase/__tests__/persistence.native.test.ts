import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { deleteApp } from 'firebase/app';

import { FirebaseServer } from '../FirebaseServer';

const OPTIONS = { projectId: 'demo-scripted', apiKey: 'key' };

test('on a phone the session is kept in AsyncStorage, survives a restart and goes at sign-out', async () => {
  const session = { localId: 'user', idToken: 'token', refreshToken: 'refresh', expiresIn: '3600' };
  const json = async () => ({ ...session, users: [{ localId: 'user' }] });
  globalThis.fetch = jest.fn().mockResolvedValue({ ok: true, json });
  const storage = createAsyncStorage('emberseal-auth');

  const first = new FirebaseServer(OPTIONS, jest.fn());
  await first.signIn('user@emberseal.test', 'password');
  await deleteApp(first.firebase.app);
  expect(await storage.getAllKeys()).toEqual([expect.stringContaining('authUser')]);

  const second = new FirebaseServer(OPTIONS, jest.fn());
  await second.firebase.auth.authStateReady();
  expect(second.firebase.auth.currentUser?.uid).toBe('user');
  await second.signOut();
  expect(await storage.getAllKeys()).toEqual([]);
  await deleteApp(second.firebase.app);
});
