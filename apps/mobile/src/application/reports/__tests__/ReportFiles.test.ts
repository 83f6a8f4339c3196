import type { FileRef } from '@emberseal/domain/media/model';

import { siteWithStore } from '../../../../../../test/support/media';
import { ReportFiles } from '../ReportFiles';

const elsewhere = (number: number): FileRef => ({
  hash: number.toString(16).padStart(7, '0').padEnd(64, '0'),
  type: 'image/jpeg',
  bytes: 1,
});

test('a report that lacks many files stops asking the device for each, yet finds those it holds', async () => {
  const { siteId, inspector, phoneOf } = await siteWithStore();
  const phone = await phoneOf(inspector);
  await phone.setOnline(false);
  const { library } = phone.workspace.transfers;
  const held = await library.store(siteId, Uint8Array.of(1, 2, 3), 'image/jpeg');
  const opening = jest.spyOn(library.files, 'open');
  const files = new ReportFiles(library);

  for (let number = 0; number < 500; number++) await files.open(siteId, elsewhere(number));
  expect(files.lacking.size).toBe(500);
  expect(opening).toHaveBeenCalledTimes(50);
  expect(await (await files.open(siteId, held))?.read()).toEqual(Uint8Array.of(1, 2, 3));
});
