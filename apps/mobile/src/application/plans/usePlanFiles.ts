import { detailsFromFileName } from '@emberseal/domain/plans/naming';
import { useEffect, useState } from 'react';

import { pickFiles } from '../../media/capture/pickFiles';
import type { PickedFile } from '../../media/LocalFile';
import type { PageChoice, PagePicture } from '../../media/pdf/jobs';
import type { Renderer } from '../../media/pdf/Renderer';
import { planSource, type PlanSource } from '../../media/plans/planSource';
import { useCommands } from '../commands';

/** A picked file on its way to becoming a plan. */
export type PlanFile = Readonly<{
  id: string;
  source: PlanSource;
  pages: number;
  choice: PageChoice;
  /** Of the page as chosen. Absent while that is being drawn. */
  preview?: PagePicture;
  name: string;
  level: string;
}>;

type Options = Readonly<{ multiple: boolean; previewSide: number }>;

const FIRST_PAGE: PageChoice = { page: 1, quarterTurns: 0 };
const TYPES = ['application/pdf', 'image/*'];

/** The files picked for upload, with their previews, and a sentence for each that was refused. */
export function usePlanFiles(renderer: Renderer, { multiple, previewSide }: Options) {
  const { newId } = useCommands();
  const [files, setFiles] = useState<readonly PlanFile[]>([]);
  const [refusals, setRefusals] = useState<readonly string[]>([]);
  const [unopened, setUnopened] = useState(0);
  const [held] = useState<PickedFile[]>([]);
  useEffect(() => () => held.splice(0).forEach(({ file }) => file.release()), [held]);

  const refuse = ({ message }: Error) => setRefusals((all) => [...new Set([...all, message])]);
  const remove = (id: string) => setFiles((all) => all.filter((file) => file.id !== id));
  const edit = (id: string, changes: Partial<PlanFile>) =>
    setFiles((all) => all.map((file) => (file.id === id ? { ...file, ...changes } : file)));

  async function draw({ id, source }: PlanFile, choice: PageChoice) {
    const preview = await renderer.picture(source, { ...choice, longSide: previewSide });
    const isWanted = (file: PlanFile) => file.id === id && file.choice === choice;
    setFiles((all) => all.map((file) => (isWanted(file) ? { ...file, preview } : file)));
  }

  async function add(picked: PickedFile) {
    const source = await planSource(picked);
    if (source.file !== picked.file) held.push(source);
    const pages = await renderer.countPages(source);
    const details = detailsFromFileName(picked.name);
    const file = { id: newId(), source, pages, choice: FIRST_PAGE, ...details };
    setFiles((all) => (multiple ? [...all, file] : [file]));
    await draw(file, FIRST_PAGE).catch((error) => {
      remove(file.id);
      throw error;
    });
  }

  async function pick() {
    const picked = await pickFiles({ types: TYPES, multiple });
    held.push(...picked);
    if (picked.length > 0) setRefusals([]);
    setUnopened((count) => count + picked.length);
    for (const one of picked) {
      await add(one).catch(refuse);
      setUnopened((count) => count - 1);
    }
  }

  function choose(file: PlanFile, changes: Partial<PageChoice>) {
    const choice = { ...file.choice, ...changes };
    edit(file.id, { choice, preview: undefined });
    draw(file, choice).catch((error) => {
      edit(file.id, { choice: file.choice, preview: file.preview });
      refuse(error);
    });
  }

  return {
    files,
    refusals,
    unopened,
    busy: unopened > 0 || files.some(({ preview }) => !preview),
    pick,
    remove,
    rename: (id: string, details: { name: string } | { level: string }) => edit(id, details),
    turn: (file: PlanFile) => choose(file, { quarterTurns: (file.choice.quarterTurns + 1) % 4 }),
    showPage: (file: PlanFile, page: number) => choose(file, { page }),
  };
}

export type PlanFiles = ReturnType<typeof usePlanFiles>;
