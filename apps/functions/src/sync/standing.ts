import { StandingRequest, type StandingReply } from '@emberseal/domain/sync/wire';

import { requestIn, type Handler } from '../calls';
import { accessPath } from '../database/paths';
import { devicePath, hasSignedInOn } from '../devices/devices';

export const standing: Handler<StandingReply> = async ({ database, accounts }, call) => {
  const request = requestIn(call, StandingRequest);
  const [device, access] = await database.read([
    devicePath(request.orgId, request.device.code),
    accessPath(request.userId),
  ]);
  // A stranger learns nothing from this answer, and no device wipes anything on it.
  if (!hasSignedInOn(device, request)) return { standing: 'good' };

  const account = await accounts.find(request.userId);
  if (access?.data.active === false || account?.disabled) return { standing: 'deactivated' };
  const ended = !access || !account || account.sessionsValidFrom > request.signedInAt;
  return { standing: ended ? 'ended' : 'good' };
};
