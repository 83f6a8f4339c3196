import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SHARED } from '@emberseal/domain/commands/collections';
import { WHOLE_SITE } from '@emberseal/domain/inspections/model';

import { memoryServices } from '../../../../../../test/support/memory/memoryServices';
import { memorySite } from '../../../../../../test/support/memory/memorySite';
import { renderApp } from '../../../../../../test/support/renderApp';
import { newSeal } from '../../../../../../test/support/seals';

configure({ asyncUtilTimeout: 20_000 });

const inspectionId = 'doors';

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const heading = (name: string) => screen.findByRole('heading', { name });

async function scheduled() {
  const site = await memorySite();
  const { siteId, teamId } = site;
  await site.inspector.runAll(['A1', 'A2', 'A3'].map((id) => newSeal(siteId, id)));
  const schedule = { teamId, dueDate: '2027-01-31', extent: WHOLE_SITE, repeatMonths: null };
  await site.manager.run('inspection.schedule', siteId, {
    inspectionId,
    type: 'periodic',
    ...schedule,
  });
  const stored = () => site.organisation.row(siteId, 'inspections', inspectionId);
  return { ...site, stored, url: `/sites/${siteId}/inspections/${inspectionId}` };
}

it('carries on and finishes when the item that is showing is deleted elsewhere', async () => {
  const { siteId, url, stored, ...site } = await scheduled();
  await renderApp(memoryServices(site.backend), { as: site.inspector, url });
  await press(/Start inspection/);
  await press('Note and photos');
  await type('Note', 'Dusty');
  await press('Save');
  await screen.findByText('Dusty');
  await press('Pass');
  await heading('A2');

  const deletion = { itemId: 'A2', recordId: 'A2-record', reason: 'Recorded twice' };
  await act(() => site.manager.run('record.delete', siteId, deletion));
  await press('Carry on');
  await heading('A3');
  await press('Pass');
  await press(/Finish inspection/);
  await press('Finish');
  await heading('2 of 2 seen');
  await waitFor(async () => expect((await stored()).status).toBe('completed'));
});

it('withdraws the Undo of a pass once the next item has failed', async () => {
  const { url, ...site } = await scheduled();
  await renderApp(memoryServices(site.backend), { as: site.inspector, url });
  await screen.findByRole('group', { name: '3 to check' });
  await press(/Start inspection/);
  await press('Pass');
  await screen.findByText('A1 passed');
  await heading('A2');
  await press('Fail');
  await heading('A2 failed');
  expect(screen.queryByText('A1 passed', { includeHiddenElements: true })).toBeNull();
});

it('offers to add a scanned item that the checklist lacks', async () => {
  const { siteId, url, ...site } = await scheduled();
  await site.inspector.run('inspection.start', siteId, { inspectionId, page: 0, itemIds: ['A1'] });
  await renderApp(memoryServices(site.backend), { as: site.inspector, url: `${url}?itemId=A3` });
  await press('Add it');
  expect(await heading('A3')).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 checked')).toBeOnTheScreen();
});

it('shows a viewer the checklist and its issue with nothing to change', async () => {
  const { siteId, url, ...site } = await scheduled();
  const values = { title: 'Gap', severity: 'high' } as const;
  await site.inspector.run('inspection.start', siteId, { inspectionId, page: 0, itemIds: ['A1'] });
  await site.inspector.run('issue.raise', siteId, {
    issueId: 'gap',
    itemId: 'A1',
    inspectionId,
    values,
  });
  await renderApp(memoryServices(site.backend), { as: site.viewer, url });
  const controls = { name: /Pass|Fail|Still|Note|Edit|Start|Close|Add|Assignee|Record repair/ };
  await press(/A1/);
  await heading('A1');
  expect(screen.queryAllByRole('button', controls)).toEqual([]);
  await press(/Gap/);
  await screen.findByText('Issue raised');
  expect(screen.queryAllByRole('button', controls)).toEqual([]);
});

it('lets a manager make an inspection a quarterly sample, naming a bad percentage', async () => {
  const { siteId, stored, ...site } = await scheduled();
  const url = `/inspections/schedule?siteId=${siteId}&inspectionId=${inspectionId}`;
  await renderApp(memoryServices(site.backend), { as: site.manager, url });
  await screen.findByRole('radio', { name: 'Test site team' });
  await type('Repeat every', '3');
  await type('Sample', '150');
  await press('Save');
  await screen.findByText('Give a whole number from 1 to 100.');
  await type('Sample', '20%');
  await press('Save');
  await waitFor(async () =>
    expect(await stored()).toMatchObject({ repeatMonths: 3, extent: { samplePercent: 20 } }),
  );
});

it('gives a new defect the usual deadline for its severity', async () => {
  const site = await memorySite();
  await renderApp(memoryServices(site.backend), { as: site.manager, url: '/defects' });
  await press(/Add defect/);
  await type('Name', 'Pillows loose');
  await fireEvent.press(screen.getByRole('radio', { name: 'High' }));
  await press('Save');
  await waitFor(async () =>
    expect(await site.organisation.rows(SHARED, 'defects')).toContainEqual(
      expect.objectContaining({ name: 'Pillows loose', severity: 'high', days: 30 }),
    ),
  );
});

it.each([
  ['a new issue', 'new-issue?itemId=A1', null, 'Description', 'Save issue'],
  ['a resolution note', 'issues/gap', 'Add evidence', 'Resolution note', 'Save evidence'],
  ['a result note', `inspections/${inspectionId}?itemId=A2`, 'Note and photos', 'Note', 'Save'],
])(
  'reopens %s that was half typed when the app was killed',
  async (_, path, opener, label, save) => {
    const { siteId, inspector, organisation, backend } = await scheduled();
    const fail = { verdict: 'fail' as const, reason: '', seen: null, seenFails: [] };
    const values = { title: 'Gap', severity: 'high' } as const;
    await inspector.run('inspection.start', siteId, {
      inspectionId,
      page: 0,
      itemIds: ['A1', 'A2'],
    });
    await inspector.run('result.give', siteId, { inspectionId, itemId: 'A1', page: 0, ...fail });
    await inspector.run('issue.raise', siteId, {
      issueId: 'gap',
      itemId: null,
      inspectionId,
      values,
    });
    const services = memoryServices(backend);
    const app = await renderApp(services, { as: inspector, url: `/sites/${siteId}/${path}` });
    if (opener) await press(opener);
    await type(label, 'Half a sen');

    // A killed app tidies nothing away, so what unmounting writes is taken back.
    const work = services.storage.stores.get(`emberseal-${inspector.id}-work`) ?? new Map();
    await waitFor(() => expect([...work].join()).toContain('Half a sen'));
    const left = [...work];
    await app.unmount();
    for (const [key, text] of left) work.set(key, text);

    await renderApp(services);
    await screen.findByDisplayValue('Half a sen');
    await press(save);
    await waitFor(async () =>
      expect(JSON.stringify(await organisation.rows(siteId, 'events'))).toContain('Half a sen'),
    );
    await waitFor(() => expect([...work].join()).not.toContain('Half a sen'));
  },
);
