import type { IdMap } from '@emberseal/domain/lists/IdMap';

export const idMap = <Value>(): IdMap<Value> => new Map<string, Value>();
