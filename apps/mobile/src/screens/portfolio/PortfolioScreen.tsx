import { useDeferredValue, useState } from 'react';

import { useCan } from '../../application/commands';
import { useSites } from '../../application/rows';
import type { Action } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Stack } from '../../components/Stack';
import { SyncBadge } from '../../components/SyncBadge';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';
import { SessionWarning } from '../account/SessionWarning';
import { NewSiteSheet } from '../sites/NewSiteSheet';
import { NoSites } from './NoSites';
import { SearchResults } from './SearchResults';
import { SiteList } from './SiteList';

export function PortfolioScreen() {
  const go = useGo();
  const wide = useIsWide();
  const hasSites = useSites().length > 0;
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const [creating, setCreating] = useState(false);
  const create: Action | false = useCan('site.create') && {
    label: 'Create site',
    icon: 'plus',
    onPress: () => setCreating(true),
  };

  return (
    <Screen
      large
      title="Portfolio"
      width="wide"
      scroll={!hasSites}
      trailing={!wide && <SyncBadge />}
      mainAction={
        hasSites && { label: 'Scan label', icon: 'qrcode-scan', onPress: () => go.to('Scan') }
      }
      toolbar={
        <Stack>
          <SessionWarning />
          {hasSites && (
            <SearchBox
              label="Search sites, items and issues"
              value={typed}
              onChangeText={setTyped}
            />
          )}
        </Stack>
      }
    >
      {!hasSites && <NoSites create={create} />}
      {hasSites && (query ? <SearchResults query={query} /> : <SiteList create={create} />)}
      {creating && <NewSiteSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
