import sharp from 'sharp';

import { DAY } from '@emberseal/domain/calendar/dates';
import type { Field } from '@emberseal/domain/forms/model';
import { STARTER_FORMS } from '@emberseal/domain/forms/starters';
import { alignAccount } from '@emberseal/functions/people/members';

import { keepPhoto } from '../seed/art/photos';
import { BOLD, box, shape, svgFile, words } from '../seed/art/svg';
import { demoPerson, type Company } from '../seed/company';

const NAVY = '#1f3447';

const LOGO = svgFile(
  { width: 720, height: 280 },
  box(0, 0, 720, 280, '#fff'),
  shape('M130 24l96 34v82c0 58-42 96-96 118-54-22-96-60-96-118V58Z', NAVY),
  shape(
    'M132 66c6 40 46 52 46 94a48 48 0 0 1-96 0c0-20 12-32 20-44 4 12 8 18 14 20-4-28 2-50 16-70Z',
    '#f08a24',
  ),
  words(470, 150, 124, 'DEMO', { fill: NAVY, ...BOLD }),
  words(470, 212, 47, 'FIRE STOPPING', { fill: '#c9620a', ...BOLD }),
);

export async function addLogo({ shared, admin, files }: Company): Promise<void> {
  const logo = await keepPhoto(
    files,
    'logo.jpg',
    await sharp(LOGO).jpeg({ quality: 95 }).toBuffer(),
  );
  shared.run(admin, 'organisation.edit', { logo: shared.attach(admin, logo) });
}

const PERMIT: Field = {
  key: 'permit',
  label: 'Permit to work',
  type: 'text',
  required: false,
  carry: 'always',
};

export function reviseSealForm({ shared, admin }: Company): void {
  const formId = 'penetration-seal';
  const sections = STARTER_FORMS[formId].sections.map((section) =>
    section.key === 'signOff' ? { ...section, fields: [PERMIT, ...section.fields] } : section,
  );
  shared.daysAgo(20);
  shared.run(admin, 'form.publish', {
    formId,
    basedOn: 1,
    design: { ...STARTER_FORMS[formId], sections },
  });
}

export async function addFormerAndInvited({ organisation, teams }: Company): Promise<void> {
  const person = (job: string) => ({
    ...demoPerson(organisation, job),
    role: 'inspector' as const,
    teamIds: [teams.installation],
  });
  const invitation = { expiresAt: organisation.backend.now() + 5 * DAY, mailed: true };
  await organisation.addPerson({ ...person('Apprentice'), invitation });
  const leaver = await organisation.addPerson({ ...person('Leaver'), active: false });
  await alignAccount(organisation.backend, leaver.id);
}
