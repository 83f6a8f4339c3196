import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { fingerprintText } from '@emberseal/domain/history/hashing';
import { historyBreak, type Dossier } from '@emberseal/domain/history/verify';
import type { Steps } from '@emberseal/domain/lists/steps';

import { heading, notice } from '../pdf/blocks';
import { GAP, TYPE } from '../pdf/look';
import type { Pages } from '../pdf/Pages';
import { quiet, strong, Table, toned } from '../pdf/Table';

const NOT_SYNCED = toned('waiting', 'Not synced');

export function* drawHistory(pages: Pages, dossier: Dossier): Steps<void> {
  heading(pages, 'History', 30);
  const table = new Table(pages, [{ share: 22 }, { share: 50 }, { share: 28 }], { padding: 2 });
  for (const { editedAt, title, note, by, hash } of dossier.events) {
    const what = [title, note && quiet(note)];
    yield table.row(quiet(dateTimeText(editedAt)), what, [by.name, !hash && NOT_SYNCED]);
  }

  const last = dossier.events.findLast(({ hash }) => hash);
  const fingerprint = last ? fingerprintText(last.hash) : 'None until its history has synced';
  table.row(strong('History fingerprint'), {
    height: TYPE.body.leading,
    draw: (left, top) => pages.write(fingerprint, left, top, TYPE.body),
  });

  const broken = historyBreak(dossier);
  if (!broken) return;
  pages.y += GAP / 2;
  if (pages.source.sync.behind && !broken.certain) {
    notice(pages, 'waiting', 'Some of this history has not been downloaded to this device.');
  } else {
    notice(pages, 'bad', `This item does not agree with its history. ${broken.message}`);
  }
}
