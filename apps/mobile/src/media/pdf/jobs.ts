import type { FileRef } from '@emberseal/domain/media/model';
import type { Size, TileLayer } from '@emberseal/domain/plans/model';

// What passes between the app and its canvas: in a web view on a phone, or a Worker in a browser.

export type PageChoice = Readonly<{ page: number; quarterTurns: number }>;

/** A page drawn small enough to show whole. */
export type PagePicture = Size & Readonly<{ uri: string; storedSize: Size }>;

export interface Tasks {
  count: { request: null; answer: number };
  picture: { request: PageChoice & { longSide: number }; answer: PagePicture };
  tiles: { request: PageChoice; answer: { layers: TileLayer[]; thumbnail: FileRef } };
}

export type Answer = Tasks[keyof Tasks]['answer'];

export type FileFacts = Readonly<{ key: string; name: string; type: string; size: number }>;

export type Job<Task extends keyof Tasks = keyof Tasks> = {
  [Name in Task]: { id: number; file: FileFacts; task: Name; request: Tasks[Name]['request'] };
}[Task];

/** What the canvas may ask of the app. A file travels a little at a time. */
export type Bridge<Bytes = Uint8Array> = Readonly<{
  readPart: (start: number, end: number) => Promise<Bytes>;
  keepTile: (jpeg: Bytes) => Promise<FileRef>;
  finish: (jobId: number, answer: Answer) => Promise<void>;
  fail: (jobId: number, reason: string) => Promise<void>;
}>;
