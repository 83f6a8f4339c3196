import { useEffect, useState } from 'react';

import { codeInLink } from '@emberseal/domain/access/passwords';

const codeInAddressBar = () => codeInLink(location.href);

export function usePasswordLink() {
  const [code, setCode] = useState(codeInAddressBar);
  useEffect(() => {
    // A newer link pasted over an old one changes only the fragment, which loads no page.
    const follow = () => setCode(codeInAddressBar());
    addEventListener('hashchange', follow);
    return () => removeEventListener('hashchange', follow);
  }, []);

  function leave() {
    history.replaceState(null, '', '/');
    setCode(null);
  }
  return { code, leave };
}
