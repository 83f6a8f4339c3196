import { fold } from '@emberseal/domain/search/matching';

/** What registers call things, the surest name first. */
const NAMES = {
  number:
    'number|seal no|seal ref|seal id|pin no|pin ref|pin id|ref|ref no|pin|item no|item ref|item id|asset no|asset id|asset ref|door no|door ref|door id|damper no|damper ref|penetration no|penetration ref|fs no|fs ref|id|no|item|seal',
  label: 'label code|qr code|qr|barcode',
  building: 'building|block|building name|block name|bldg',
  level: 'level|floor|storey|floor level|lvl',
  location: 'room|location|room no|room name|area',
  substrate: 'substrate|substrate type|wall type|construction',
  rating: 'rating|fire rating|fr|frl|fr rating|fire resistance',
  services: 'services|service|service type|penetrating services',
  size: 'size|opening|opening size|hole size|aperture|aperture size|dimensions|seal size',
  width: 'width|opening width|w',
  height: 'height|opening height|h',
  diameter: 'diameter|dia',
  gap: 'gap|gap width|joint width',
  thickness: 'thickness|wall thickness',
  materials: 'materials|material|product|products|product used|materials used|seal type',
  installedOn: 'date|installed on|date installed|install date|installation date|installed',
  notes: 'notes|comments|comment|remarks|note',
  photo: 'photo|photos|photo link|photo ref|image|images|picture|before photo|after photo',
  status: 'status',
  installer: 'installer|installed by',
};

export type Topic = keyof typeof NAMES;

const UNIT = /(?:[([]\s*(mm|cm|m|in|inches)\s*[)\]]|[\s_](mm|cm|m))\s*$/i;

export const unitIn = (heading: string) =>
  UNIT.exec(heading.normalize('NFKC'))?.findLast(Boolean)?.toLowerCase();

export const wordsIn = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** "Ref. Number (old)" and "ref_no" both give "ref no". */
export const plainHeading = (heading: string) =>
  wordsIn(
    heading
      .replace(UNIT, '')
      .replace(/\(.*?\)/g, '')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace('#', ' no '),
  )
    .join(' ')
    .replace(/ (number|nr|num)\b/, ' no')
    .replace(/\breference\b/, 'ref');

const TOPICS = new Map(
  (Object.keys(NAMES) as Topic[]).flatMap((topic) =>
    NAMES[topic].split('|').map((name, rank) => [name, { topic, rank }] as const),
  ),
);

/** "Ref/Pin No" is known by either half. */
export function topicOf(heading: string): { topic: Topic; rank: number } | undefined {
  const spellings = [heading, ...heading.split('/')];
  return spellings.map((spelling) => TOPICS.get(plainHeading(spelling))).find(Boolean);
}

export const countTopics = (headings: readonly unknown[]) =>
  new Set(headings.flatMap((heading) => topicOf(String(heading))?.topic ?? [])).size;
