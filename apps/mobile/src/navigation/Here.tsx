import { useRoute } from '@react-navigation/native';
import { createContext, use, useMemo, type ReactNode } from 'react';

const HereContext = createContext<Readonly<{ name: string; siteId?: string }>>({ name: '' });

export function Here({ children }: Readonly<{ children: ReactNode }>) {
  const { name, params } = useRoute();
  const given = params && 'siteId' in params ? params.siteId : undefined;
  const siteId = typeof given === 'string' ? given : undefined;
  const here = useMemo(() => ({ name, siteId }), [name, siteId]);
  return <HereContext value={here}>{children}</HereContext>;
}

/** The route's name and site. `useRoute` would redraw its caller at each change of tab or filter. */
export const useHere = () => use(HereContext);
