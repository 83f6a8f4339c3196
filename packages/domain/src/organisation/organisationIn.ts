import { refuse, type RowReader } from '../commands/define';
import { ORGANISATION, type Organisation } from './model';

export function organisationIn(docs: RowReader): Organisation {
  return docs.get(...ORGANISATION) ?? refuse('The organisation has not downloaded yet.');
}
