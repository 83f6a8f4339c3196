import sharp from 'sharp';

import { writeDocument } from '../seed/art/documents';
import { nth } from '../seed/dice';
import { sheetOf } from '../seed/floors/sheet';
import type { Works } from '../seed/work/sites';
import type { Design } from './premises';

export async function addFireStrategy({ company, ledger }: Works, design: Design): Promise<void> {
  const { name: building, floors } = nth(design.buildings, 0);
  const sheet = sheetOf(nth(floors, 0), { site: design.name, building, revision: 'A' });
  const strategy = await writeDocument(company.files, `${design.name} fire strategy`, [
    {
      heading: '1. The buildings, and how people leave them',
      paragraphs: [
        `This strategy covers ${design.buildings.map(({ name }) => name).join(' and ')} at ${design.name}.`,
        design.escape,
        'Lifts are not used in a fire. Corridors and stairs are kept clear of anything that can burn.',
      ],
    },
    {
      heading: '2. Compartments',
      paragraphs: [
        'Floors resist fire for 120 minutes, blockwork walls for at least 90, and corridor partitions for 60. A dashed red line marks each compartment wall.',
        'Doors to rooms and stairs are FD30S and close by themselves. Riser doors are FD60S and are kept locked.',
      ],
      picture: await sharp(sheet).resize(1600).jpeg().toBuffer(),
    },
    {
      heading: '3. Fire stopping',
      paragraphs: [
        'Every service that passes through a compartment wall or floor is sealed to a tested detail. Where none fits, a written engineering judgement is obtained first.',
        'Plastic pipes have collars, ducts have dampers, and the cavities of outside walls are closed at each compartment line.',
        'Each seal is labelled, photographed before and after, and pinned on the plan.',
      ],
    },
    {
      heading: '4. Keeping it so',
      paragraphs: [
        'Fire stopping is audited and dampers are tested every year. Communal fire doors are checked every three months.',
        'Nobody drills a compartment wall or floor without a permit. The permit is closed only when the new seal has been approved.',
      ],
    },
  ]);
  ledger.run(company.manager, 'site.addDocument', {
    document: ledger.attach(company.manager, strategy),
  });
}
