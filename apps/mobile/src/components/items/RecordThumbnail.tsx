import type { RecordDigest } from '@emberseal/domain/items/model';

import { Thumbnail } from '../media/Thumbnail';

type Props = Readonly<{
  siteId: string;
  digest: Pick<RecordDigest, 'before' | 'after'> | null | undefined;
  size?: number;
  label?: string;
}>;

export function RecordThumbnail({ siteId, digest, size, label = 'Photo' }: Props) {
  return <Thumbnail scope={siteId} file={digest?.after ?? digest?.before} {...{ size, label }} />;
}
