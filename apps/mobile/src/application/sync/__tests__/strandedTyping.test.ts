import { capture, siteWithStore } from '../../../../../../test/support/media';
import type { Phone } from '../../../../../../test/support/memory/Phone';
import { Unreachable } from '../../../sync/Server';
import { KEPT_FORMS_SHELF } from '../../../sync/Workspace';
import type { KeptForm } from '../../keptForms';
import { typingShelf, type Typing } from '../../record/typing';
import { discard, exportOf, linesOf } from '../refusedWork';
import { strandedTyping } from '../strandedTyping';

let site: Awaited<ReturnType<typeof siteWithStore>>;
let phone: Phone;

const listed = () => strandedTyping(phone.workspace).get();

async function allow(level?: 'read' | 'write') {
  await site.organisation.setSiteTeams(site.siteId, level ? { [site.teamId]: level } : {});
  await phone.sync();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  site = await siteWithStore();
  phone = await site.phoneOf(site.inspector);
  const { siteId } = site;
  const untouched: Typing = {
    id: 'untouched',
    siteId,
    kind: 'new',
    recordId: null,
    templateId: 'seal_1',
    edits: [{ field: 'room', value: 'Riser', seen: null }],
  };
  const touched = { ...untouched, id: 'seal', number: 'K7-0001', touchedAt: 1 };
  await typingShelf(phone.workspace).put(untouched, touched);
  const photos = [await capture(phone, siteId, 'gap')];
  await phone.workspace.store.work.shelf<KeptForm>(KEPT_FORMS_SHELF).put({
    id: 'issue',
    siteId,
    title: 'New issue',
    place: ['Site'],
    touchedAt: 2,
    values: { title: 'Gap at tray', photos, basis: { title: 'Saved before' } },
  });
});
afterEach(() => jest.useRealTimers());

test.each([undefined, 'read'] as const)(
  'typing is listed while access is %s, and goes back to normal with write access',
  async (level) => {
    const source = strandedTyping(phone.workspace);
    let shown = source.get();
    source.subscribe(() => (shown = source.get()));
    expect(shown).toEqual([]);

    await allow(level);
    expect(shown).toMatchObject([
      { title: 'K7-0001 · Not saved', refusal: expect.stringContaining('write access') },
      { title: 'New issue · Not saved' },
    ]);
    await allow('write');
    expect([shown, phone.workspace.unsent().drafts]).toEqual([[], 3]);
  },
);

test('typing on a withdrawn site is read, exported with its photo, and discarded', async () => {
  await allow();
  expect(listed().map((work) => linesOf(work, []))).toMatchObject([
    [{ text: 'K7-0001' }, { label: 'Room', text: 'Riser' }],
    [{ text: 'Gap at tray' }, { label: 'Photos' }],
  ]);
  const paths = [];
  for (const work of listed()) {
    for await (const { path } of exportOf(phone.workspace, work)) paths.push(path);
    await discard(phone.workspace, work);
  }
  expect(paths).toEqual(expect.arrayContaining(['change.txt', expect.stringMatching(/\.jpg$/)]));
  expect([listed(), phone.workspace.unsent().drafts]).toEqual([[], 1]);
});

test('typing is not listed while its site is still to be downloaded', async () => {
  const { store } = phone.workspace;
  const counts = new Set<number>();
  strandedTyping(phone.workspace).subscribe(() => counts.add(listed().length));
  const organisationFirst = [...store.scopes().filter((one) => one !== site.siteId), site.siteId];
  for (const scope of organisationFirst) await store.drop(scope);
  expect(listed()).toEqual([]);
  await phone.sync();
  expect([...counts]).toEqual([0]);
});

test('after a sign-in, typing is listed only once its site is known to be withdrawn', async () => {
  await phone.session.signOut();
  const noSignal = jest.spyOn(phone.services.server, 'readRows');
  noSignal.mockRejectedValue(new Unreachable());
  await phone.signIn(site.inspector);
  expect([phone.view.summaries.get(), listed()]).toEqual([[], []]);
  noSignal.mockRestore();
  await allow();
  expect(listed()).toHaveLength(2);
});
