import type { Backend } from '@emberseal/functions/Backend';

import { foundCompany, type Company, type Founding } from '../seed/company';
import { diceFrom } from '../seed/dice';
import { drawFloor } from '../seed/floors/sheet';
import { openSite, type Premises } from '../seed/work/sites';
import { tellClinic } from './clinic';
import { tellFlats } from './flats';
import { addFormerAndInvited, addLogo, reviseSealForm } from './office';
import { CLINIC, FLATS, SCHOOL, type Design } from './premises';
import { tellSchool } from './school';
import { addFireStrategy } from './strategy';

const TAKES = 4;

export type Demo = Awaited<ReturnType<typeof seedDemo>>;

async function draw({ files }: Company, design: Design): Promise<Premises> {
  const buildings = design.buildings.map(async ({ name, floors }) => {
    const titles = { site: design.name, building: name, revision: 'A' };
    return {
      name,
      floors: await Promise.all(floors.map((floor) => drawFloor(files, floor, titles))),
    };
  });
  return { ...design, buildings: await Promise.all(buildings) };
}

/** Makes a new organisation that holds the demo, with its history ending the day before `now`. */
export async function seedDemo(backend: Backend, founding: Founding) {
  const company = await foundCompany(backend, TAKES, founding);
  await addLogo(company);

  async function open(design: Design) {
    const works = openSite(company, diceFrom(design.name), await draw(company, design));
    await addFireStrategy(works, design);
    return works;
  }
  const flats = await open(FLATS);
  const clinic = await open(CLINIC);
  const school = await open(SCHOOL);
  reviseSealForm(company);
  await tellFlats(flats);
  tellClinic(clinic);
  await tellSchool(school);

  const ledgers = [company.shared, flats.ledger, clinic.ledger, school.ledger];
  await Promise.all(ledgers.map((ledger) => ledger.store().then(() => company.upload(ledger))));
  await addFormerAndInvited(company);

  const { organisation, admin, manager, inspector, viewer } = company;
  const siteIds = {
    flats: flats.ledger.scope,
    clinic: clinic.ledger.scope,
    school: school.ledger.scope,
  };
  return { organisation, admin, manager, inspector, viewer, siteIds };
}
