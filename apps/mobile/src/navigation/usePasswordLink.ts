import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { codeInLink } from '@emberseal/domain/access/passwords';

/** The code of the password link that opened the app, until `leave` is called. */
export function usePasswordLink() {
  const [code, setCode] = useState<string | null>(null);
  useEffect(() => {
    const follow = (url: string | null) => setCode(codeInLink(url ?? ''));
    void Linking.getInitialURL().then(follow);
    const listening = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => listening.remove();
  }, []);
  return { code, leave: () => setCode(null) };
}
