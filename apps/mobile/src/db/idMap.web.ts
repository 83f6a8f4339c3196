import { CodedMap } from '@emberseal/domain/lists/CodedMap';
import type { IdMap } from '@emberseal/domain/lists/IdMap';

export const idMap = <Value>(): IdMap<Value> => new CodedMap<Value>();
