import type { ScopeRow, SystemChoice } from '@emberseal/domain/systems/model';

import { writeDocument } from '../art/documents';
import type { Files } from '../art/Files';
import type { Hand, Ledger } from '../Ledger';

type Sample = { description: string; products: string; depth: number; row: Partial<ScopeRow> };

const SYSTEMS = {
  'FICTION-1': {
    description: 'Batt around a cable bundle in a plasterboard partition',
    products: 'Two 50 mm coated batts, with acrylic mastic on every edge',
    depth: 100,
    row: {
      substrates: ['Plasterboard partition'],
      services: ['Cable bundle'],
      minSize: 10,
      maxSize: 80,
      maxWidth: 600,
      maxHeight: 400,
      integrity: 60,
      insulation: 60,
    },
  },
  'FICTION-2': {
    description: 'Collar on a PVC pipe through a concrete floor',
    products: 'An intumescent collar on steel anchors, with mortar around the pipe',
    depth: 150,
    row: {
      substrates: ['Concrete floor'],
      minThickness: 150,
      services: ['PVC pipe'],
      minSize: 32,
      maxSize: 110,
      maxDiameter: 130,
      integrity: 120,
      insulation: 120,
    },
  },
  'FICTION-3': {
    description: 'Mastic around a copper pipe in blockwork',
    products: 'Acrylic mastic on mineral wool backing',
    depth: 25,
    row: {
      substrates: ['Blockwork'],
      services: ['Copper pipe'],
      minSize: 15,
      maxSize: 54,
      maxDiameter: 80,
      integrity: 120,
      insulation: 0,
    },
  },
  'FICTION-4': {
    description: 'Joint between blockwork and a concrete floor',
    products: 'Acrylic mastic on compressed mineral wool',
    depth: 15,
    row: {
      substrates: ['Blockwork', 'Concrete floor'],
      noServices: true,
      maxGap: 25,
      integrity: 90,
      insulation: 90,
    },
  },
  'FICTION-5': {
    description: 'Cavity barrier against brickwork',
    products: 'Foil-faced mineral wool on steel brackets',
    depth: 75,
    row: {
      substrates: ['Brickwork'],
      noServices: true,
      maxGap: 200,
      integrity: 30,
      insulation: 15,
    },
  },
} satisfies Record<string, Sample>;

const MAKER = { maker: 'Imaginary Seals Ltd', revision: 'A' };
const ANY = { substrates: [], orientations: [], services: [], insulations: [], minThickness: 100 };

export const builtTo = (reference: keyof typeof SYSTEMS) => ({
  basis: 'Tested',
  detail: { systemId: reference, reference, ...MAKER } satisfies SystemChoice,
});

export async function addSystems(shared: Ledger, hand: Hand, files: Files): Promise<void> {
  for (const [reference, { row, ...sample }] of Object.entries(SYSTEMS)) {
    const scope = { ...ANY, ...row };
    const report = await writeDocument(files, `${reference} test summary`, [
      {
        heading: sample.description,
        paragraphs: [
          `Maker: ${MAKER.maker}. Revision ${MAKER.revision}.`,
          `Products: ${sample.products}, to a depth of ${sample.depth} mm.`,
          `Substrate: ${scope.substrates.join(' to ')}, at least ${scope.minThickness} mm thick.`,
          `Integrity (E): ${scope.integrity} minutes. Insulation (I): ${scope.insulation} minutes.`,
          'Neither the maker nor the product exists, and no test took place.',
        ],
      },
    ]);
    const evidence = [shared.attach(hand, report)];
    const standard = 'Fictional: never build from this';
    const details = {
      ...MAKER,
      ...sample,
      reference,
      standard,
      evidence,
      drawings: [],
      scope: [scope],
    };
    shared.run(hand, 'system.save', { systemId: reference, basedOn: 0, details });
  }
}

export const writeJudgement = (files: Files) =>
  writeDocument(files, 'Engineering judgement EJ-014', [
    {
      heading: 'Cable trays through plasterboard partitions',
      paragraphs: [
        'FICTION-1 was tested with cable bundles only. This opinion extends it to perforated steel trays up to 300 mm wide, supported within 250 mm of each face.',
      ],
    },
  ]);
