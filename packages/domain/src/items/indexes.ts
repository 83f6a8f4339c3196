import { defineIndex, defineTally } from '../indexes/define';
import { isStanding, statusOf, type Status } from './status';

export const statusTally = (status: Status) => `status:${status}`;

export const itemIndexes = {
  items: defineIndex('items', (item) =>
    item.deleted
      ? null
      : {
          number: item.number,
          labelCode: item.labelCode,
          status: statusOf(item),
          recordId: item.current?.recordId ?? null,
          location: item.current?.location ?? '',
        },
  ),
};

export const itemTallies = [
  defineTally('items', (item) => (isStanding(item) ? [statusTally(statusOf(item))] : [])),
];
