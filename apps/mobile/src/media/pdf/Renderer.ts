import { Mutex } from 'async-mutex';

import { Observable } from '../../db/Observable';
import type { LocalFile } from '../LocalFile';
import type { Answer, Bridge, Job, PageChoice, Tasks } from './jobs';

/** A PDF or an image. */
export type Source = Readonly<{
  file: LocalFile;
  type: string;
  /** For messages. */
  name?: string;
  /** Jobs in a row with one key read the file only once. */
  key?: string;
}>;

type KeepTile = Bridge['keepTile'];

interface Running {
  id: number;
  file: LocalFile;
  keepTile?: KeepTile;
  resolve(answer: Answer): void;
  reject(error: unknown): void;
}

const stopped = () => new Error('Drawing was stopped.');

/** The app's side of the canvas, which it gives one job at a time. */
export class Renderer {
  /** The latest job. While it is null, no canvas is needed. */
  readonly job = new Observable<Job | null>(null);
  private readonly turn = new Mutex(stopped());
  private running?: Running;
  private given = 0;

  readonly bridge: Bridge = {
    readPart: async (start, end) => this.file.read(start, end),
    keepTile: async (jpeg) => {
      if (!this.running?.keepTile) throw stopped();
      return this.running.keepTile(jpeg);
    },
    finish: async (id, answer) => {
      if (this.running?.id === id) this.running.resolve(answer);
    },
    fail: async (id, reason) => {
      if (this.running?.id === id) this.running.reject(new Error(reason));
    },
  };

  /** That of the job in hand. */
  get file(): LocalFile {
    if (!this.running) throw stopped();
    return this.running.file;
  }

  /** Draws nothing. It throws a sentence for a file that is damaged, locked or too large. */
  countPages(source: Source) {
    return this.ask(source, 'count', null);
  }

  picture(source: Source, request: Tasks['picture']['request']) {
    return this.ask(source, 'picture', request);
  }

  /** Hands over one tile at a time. To stop the work, throw from `keepTile`. */
  tiles(source: Source, choice: PageChoice, keepTile: KeepTile) {
    return this.ask(source, 'tiles', choice, keepTile);
  }

  /** The system ended the web view. The next job starts a new one. */
  readonly crashed = (): void => {
    this.job.set(null);
    this.running?.reject(
      new Error('This phone ran out of memory for that file. Try it in a browser on a computer.'),
    );
  };

  close(): void {
    this.turn.cancel();
    this.running?.reject(stopped());
  }

  private ask<Task extends keyof Tasks>(
    { file, type, name, key = file.uri }: Source,
    task: Task,
    request: Tasks[Task]['request'],
    keepTile?: KeepTile,
  ): Promise<Tasks[Task]['answer']> {
    const facts = { key, size: file.size, type, name: name ? `“${name}”` : 'This file' };
    return this.turn.runExclusive(() =>
      new Promise<Tasks[Task]['answer']>((resolve, reject) => {
        const id = ++this.given;
        this.running = { id, file, keepTile, resolve, reject };
        this.job.set({ id, file: facts, task, request } as Job);
      }).finally(() => (this.running = undefined)),
    );
  }
}
