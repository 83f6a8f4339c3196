import sharp from 'sharp';

import { coatsOf, type Mark } from '@emberseal/domain/media/marks';
import { COPIES } from '@emberseal/domain/media/pictures';

import { diceFrom, times } from '../dice';
import { KIND_NAMES, KINDS, type Kind } from '../work/kinds';
import type { Exhibit, Files } from './Files';
import { momentsOf, SCENES, type Moment } from './scenes';
import { gradientStops, MATERIALS } from './surfaces';
import { BOLD, box, line, moved, pen, ROUNDED, svgFile, tag, words } from './svg';

export const PHOTO_SIZE = { width: 1024, height: 768 };

/** Faint noise, stretched over a whole photo: blotches from a few cells, and grain from many. */
function noise(width: number, strength: number) {
  const { whole } = diceFrom('noise', width);
  const raw = { width, height: width * 0.75, channels: 1 as const };
  const cells = Uint8Array.from(times(width * raw.height, () => 255 - whole(0, strength)));
  return sharp(cells, { raw }).resize(PHOTO_SIZE).png({ compressionLevel: 0 }).toBuffer();
}

/** A torch's beam, dirt and a sensor's grain, in one layer to lay over a scene. */
async function drawLight(glow: string): Promise<Buffer> {
  const { between } = diceFrom(glow);
  const beam = svgFile(
    PHOTO_SIZE,
    tag(
      'radialGradient',
      { id: 'torch', cx: between(0.4, 0.58), cy: between(0.34, 0.5), r: 0.8 },
      gradientStops([0, glow, 1], [0.45, '#e9e8e6', 1], [1, '#66666e', 1]),
    ),
    box(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height, 'url(#torch)'),
  );
  const dirt = await Promise.all([noise(16, 14), noise(88, 8), noise(640, 16)]);
  const layers = dirt.map((input) => ({ input, blend: 'multiply' as const }));
  return sharp(beam).composite(layers).raw().toBuffer();
}

let lights: Promise<Buffer[]> | undefined;

/** A scene as a phone would catch it: a little askew, and lit by a torch. */
export async function expose(kind: Kind, take: number, moment: Moment): Promise<Buffer> {
  const { between, pick } = diceFrom(kind, take, moment);
  const picture = svgFile(
    PHOTO_SIZE,
    MATERIALS,
    moved(
      `translate(${between(485, 535)} ${between(355, 385)}) scale(${between(1.02, 1.14)})
       rotate(${between(-3, 3)}) skewY(${between(-5, 5)})`,
      SCENES[kind](diceFrom(kind, take), take, moment),
    ),
  );
  lights ??= Promise.all(['#fff8e8', '#ffffff', '#f3f8ff'].map(drawLight));
  const input = pick(await lights);
  return sharp(picture)
    .composite([{ input, raw: { ...PHOTO_SIZE, channels: 4 }, blend: 'multiply' }])
    .jpeg()
    .toBuffer();
}

/** For a JPEG that is small enough to be its own viewing copy. */
export async function keepPhoto(files: Files, name: string, jpeg: Buffer) {
  const { width, height } = await sharp(jpeg).metadata();
  const view = await files.keep(jpeg);
  const thumbnail = await files.keep(await sharp(jpeg).resize(COPIES.thumbnail.side).toBuffer());
  return { kind: 'photo', name, original: view, view, thumbnail, width, height } satisfies Exhibit;
}

function flatten(jpeg: Buffer, marks: Mark[]): Promise<Buffer> {
  const coats = coatsOf(marks, PHOTO_SIZE).map(({ colour, width, ...coat }) =>
    'path' in coat
      ? line(coat.path, colour, width, ROUNDED)
      : words(coat.x, coat.y, coat.size, coat.text, {
          fill: colour,
          ...pen(colour, width),
          ...BOLD,
          ...ROUNDED,
        }),
  );
  return sharp(jpeg)
    .composite([{ input: svgFile(PHOTO_SIZE, coats) }])
    .toBuffer();
}

/** A photo of a fault is marked up. */
export async function takePhoto(
  files: Files,
  kind: Kind,
  take: number,
  moment: Moment,
): Promise<Exhibit> {
  const jpeg = await expose(kind, take, moment);
  const photo = await keepPhoto(
    files,
    `IMG_${diceFrom(kind, take, moment).whole(1000, 9999)}.jpg`,
    jpeg,
  );
  if (moment !== 'faulty') return photo;
  const marks: Mark[] = [
    {
      tool: 'rectangle',
      ink: 'red',
      points: [
        [290, 200],
        [750, 460],
      ],
    },
    {
      tool: 'arrow',
      ink: 'yellow',
      points: [
        [330, 640],
        [430, 480],
      ],
    },
    { tool: 'text', ink: 'yellow', points: [[330, 690]], text: KINDS[kind].fault.caption },
  ];
  const { view, thumbnail } = await keepPhoto(files, photo.name, await flatten(jpeg, marks));
  const plain = { view: photo.view, thumbnail: photo.thumbnail };
  return { ...photo, view, thumbnail, markup: { marks, flattened: view, plain } };
}

/** Draws every kind of item at every moment, in so many takes, and gives a way to find each. */
export async function takePhotos(files: Files, takes: number) {
  const taken = KIND_NAMES.flatMap((kind) =>
    momentsOf(kind).flatMap((moment) =>
      times(
        takes,
        async (take) =>
          [`${kind}/${take}/${moment}`, await takePhoto(files, kind, take, moment)] as const,
      ),
    ),
  );
  const album = new Map<string, Exhibit>(await Promise.all(taken));
  return (kind: Kind, take: number, moment: Moment): Exhibit => {
    const photo = album.get(`${kind}/${take % takes}/${moment}`);
    if (!photo) throw new Error(`There is no take ${take} of a ${kind}.`);
    return photo;
  };
}
