import { person, SITE, TEAM, World } from '../../../../../test/support/World';
import { LIMITS } from '../../limits';
import type { Attachment } from '../../media/model';
import { auditDue } from '../auditDue';

const admin = person('admin');
const manager = person('manager');
const inspector = person('inspector');

let world: World;
beforeEach(() => {
  world = new World();
});

const titles = () => world.all('events').map(({ title }) => title);

describe('creating a site', () => {
  const details = { name: '  Harbour View ', reference: 'HV-01 ' };
  const fresh = { scope: 'harbour' };

  it('gives it to the team that the manager picked', () => {
    world.run(manager, 'site.create', { ...details, teamId: TEAM }, fresh);
    expect(world.get('sites', 'harbour', 'harbour')).toMatchObject({
      name: 'Harbour View',
      reference: 'HV-01',
      teams: { [TEAM]: 'write' },
    });
  });

  it.each([null, 'others'])('refuses a manager whose choice of team is %s', (teamId) => {
    world.put('teams', { id: 'others', name: 'Another crew' });
    expect(() => world.run(manager, 'site.create', { ...details, teamId }, fresh)).toThrow(
      'one of your own teams',
    );
  });

  it('lets an admin make one before any team exists, but not for a team that has gone', () => {
    expect(() => world.run(admin, 'site.create', { ...details, teamId: 'gone' }, fresh)).toThrow(
      'no longer exists',
    );
    world.run(admin, 'site.create', { ...details, teamId: null }, fresh);
    expect(world.get('sites', 'harbour', 'harbour').teams).toEqual({});
  });

  it('refuses an inspector, a name of spaces, and an id that is taken', () => {
    const payload = { ...details, teamId: TEAM };
    expect(() => world.run(inspector, 'site.create', payload, fresh)).toThrow('Your role');
    expect(() => world.run(manager, 'site.create', { ...payload, name: ' ' }, fresh)).toThrow(
      'The name cannot be empty.',
    );
    expect(() => world.run(manager, 'site.create', payload)).toThrow('already exists');
  });
});

describe('a site', () => {
  it('keeps the edits of two managers who changed different details', () => {
    world.run(manager, 'site.edit', { name: 'Mill Lane' });
    world.run(person('manager', 'second'), 'site.edit', { reference: 'ML-02' });
    expect(world.get('sites', SITE)).toMatchObject({ name: 'Mill Lane', reference: 'ML-02' });
    expect(world.all('events')[0]?.changes).toEqual([
      { field: 'name', from: 'Test site', to: 'Mill Lane' },
    ]);
  });

  it('is archived and restored, and logs nothing for a change that changes nothing', () => {
    world.run(manager, 'site.archive', {});
    world.run(admin, 'site.archive', {});
    expect(world.get('sites', SITE).archived).toBe(true);
    world.run(manager, 'site.restore', {});
    world.run(manager, 'site.edit', { name: 'Test site' });
    expect(world.get('sites', SITE).archived).toBe(false);
    expect(titles()).toEqual(['Site archived', 'Site restored']);
  });

  it('logs each change of its next audit date, and refuses a day that does not exist', () => {
    world.run(manager, 'site.setAuditDate', { date: '2028-02-29' });
    expect(world.get('sites', SITE).nextAuditDate).toBe('2028-02-29');
    expect(() => world.run(manager, 'site.setAuditDate', { date: '2027-02-29' })).toThrow('date');
    world.run(manager, 'site.setAuditDate', { date: null });
    expect(titles()).toEqual(['Next audit set to 29 Feb 2028', 'Next audit date cleared']);
  });

  it.each([
    [null, { when: 'unplanned' }],
    ['2027-01-07', { when: 'overdue', days: 1 }],
    ['2027-01-08', { when: 'near', days: 0 }],
    ['2027-04-08', { when: 'near', days: 90 }],
    ['2027-04-09', { when: 'later' }],
  ])('with its audit on %s stands as %j on 8 January', (nextAuditDate, due) => {
    expect(auditDue({ ...world.get('sites', SITE), nextAuditDate }, '2027-01-08')).toMatchObject(
      due,
    );
  });
});

describe('reference documents', () => {
  const pdf = (id: string, bytes = 100): Attachment => ({
    id,
    kind: 'document',
    name: `${id}.pdf`,
    by: { id: 'someone', name: 'Someone else' },
    at: 0,
    original: { hash: 'a'.repeat(64), type: 'application/pdf', bytes },
  });

  it('from two people are both kept, once each, under the name of whoever sent them', () => {
    world.run(manager, 'site.addDocument', { document: pdf('strategy') });
    world.run(inspector, 'site.addDocument', { document: pdf('permit') });
    world.run(inspector, 'site.addDocument', { document: pdf('permit') });
    expect(world.get('sites', SITE).documents.map(({ id, by }) => [id, by.id])).toEqual([
      ['strategy', 'manager'],
      ['permit', 'inspector'],
    ]);
  });

  it('stay named in the history after they are removed', () => {
    world.run(manager, 'site.addDocument', { document: pdf('strategy') });
    expect(() => world.run(inspector, 'site.removeDocument', { documentId: 'strategy' })).toThrow(
      'Your role',
    );
    world.run(manager, 'site.removeDocument', { documentId: 'strategy' });
    world.run(admin, 'site.removeDocument', { documentId: 'strategy' });
    expect(world.get('sites', SITE).documents).toEqual([]);
    expect(titles()).toEqual(['strategy.pdf added', 'strategy.pdf removed']);
  });

  it('are refused past 50 MB', () => {
    const document = pdf('survey', LIMITS.fileBytes + 1);
    expect(() => world.run(manager, 'site.addDocument', { document })).toThrow('50 MB');
  });
});
