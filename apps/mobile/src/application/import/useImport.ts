import { startTransition, useEffect, useState } from 'react';

import { Refusal } from '@emberseal/domain/commands/define';
import type { Preview } from '@emberseal/reports/register/mapping/preview';
import type { Register } from '@emberseal/reports/register/Register';

import { Cancelled } from '../reports/pacing';
import { useWorkspace } from '../session';
import { useLongJob } from '../useLongJob';
import { importRows } from './importRows';
import { pickRegister } from './pickRegister';

export type ImportRun = Readonly<{ register: Register; preview: Preview; imported: number }>;

type Step =
  | { name: 'choose'; refusal?: { fileName: string; reason: string } }
  | { name: 'reading'; fileName: string }
  | { name: 'match'; register: Register }
  | ({ name: 'importing' | 'ended' } & ImportRun);

/** The steps of an import, from choosing a file to its last row. Leaving the screen stops it. */
export function useImport(siteId: string) {
  const workspace = useWorkspace();
  const [step, showStep] = useState<Step>({ name: 'choose' });
  const setStep = (next: Step) => startTransition(() => showStep(next));
  const { run: runJob, stop } = useLongJob();
  useEffect(() => stop, [stop]);

  async function pick() {
    let fileName = '';
    try {
      const onPicked = (name: string) => showStep({ name: 'reading', fileName: (fileName = name) });
      const register = await runJob(({ signal }) => pickRegister(onPicked, signal));
      if (register) setStep({ name: 'match', register });
    } catch (error) {
      const refusal = error instanceof Refusal ? { fileName, reason: error.message } : undefined;
      setStep({ name: 'choose', refusal });
      if (!refusal && !(error instanceof Cancelled)) throw error;
    }
  }

  async function start(register: Register, preview: Preview, done = 0) {
    const run = { register, preview, imported: done };
    function onProgress(imported: number) {
      run.imported = done + imported;
      setStep({ name: 'importing', ...run });
    }
    onProgress(0);
    try {
      const payloads = register.payloads({ ...preview, fresh: preview.fresh.slice(done) });
      await runJob(({ signal }) => importRows(workspace, siteId, payloads, { onProgress, signal }));
    } finally {
      setStep({ name: 'ended', ...run });
    }
  }

  return { step, pick, start, cancel: stop };
}

export type Importing = ReturnType<typeof useImport>;
