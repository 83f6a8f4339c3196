import { useCallback } from 'react';

import { useMe, useSession } from '../session';
import { useFetched } from './useFetched';

/** What each of a person's devices last reported, newest first. */
export function useDevices(userId: string) {
  const { server } = useSession().services;
  const { orgId } = useMe();
  return useFetched(
    useCallback(async () => {
      const devices = await server.readOwned({ orgId, id: userId }, 'deviceStatus');
      return devices.sort((a, b) => b.lastSyncAt - a.lastSyncAt);
    }, [server, orgId, userId]),
  );
}
