import type { RecordDigest, Item } from '@emberseal/domain/items/model';
import { dotted } from '@emberseal/domain/text/dotted';

export function digestLine(digest: Pick<RecordDigest, 'location' | 'summary' | 'formName'>) {
  return dotted(digest.location, digest.summary || digest.formName);
}

export const itemLine = ({ current }: Item) =>
  current ? digestLine(current) : 'No work recorded yet';
