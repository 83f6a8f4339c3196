import type { Field, FieldType, FormDesign, Values } from '@emberseal/domain/forms/model';
import type { Attachment } from '@emberseal/domain/media/model';

export const field = (key: string, type: FieldType, settings: Partial<Field> = {}): Field => ({
  key,
  label: key,
  type,
  required: false,
  ...settings,
});

export const formWith = (...fields: Field[]): FormDesign => ({
  name: 'Trial form',
  workflowId: 'installation',
  check: false,
  sections: [{ key: 'main', title: 'Main', fields }],
});

export const photoNamed = (id: string): Attachment => ({
  id,
  kind: 'photo',
  name: `${id}.jpg`,
  by: { id: 'inspector', name: 'Test inspector' },
  at: 0,
  original: { hash: 'a'.repeat(64), type: 'image/jpeg', bytes: id.length },
});

/** All that the starter form for a penetration seal needs. */
export const sealedBundle = {
  room: 'Riser 2',
  substrate: 'Plasterboard partition',
  rating: 'EI 60',
  beforePhoto: [photoNamed('before')],
  orientation: 'Wall',
  thickness: 100,
  shape: 'Rectangular',
  width: 450,
  height: 300,
  hasServices: true,
  services: [{ id: 'one', values: { service: 'Cable bundle', serviceSize: 50, quantity: 2 } }],
  basis: 'Tested',
  detail: { systemId: 'batt', maker: 'Test maker', reference: 'TEST-1', revision: 'A' },
  materials: ['Double batt'],
  depth: 100,
  afterPhoto: [photoNamed('after')],
  faces: 'One',
  date: '2027-01-08',
} satisfies Values;
