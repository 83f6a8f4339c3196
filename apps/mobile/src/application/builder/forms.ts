import { useMemo } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import {
  checkFormFileSize,
  designOf,
  readFormFile,
  writeFormFile,
} from '@emberseal/domain/forms/design/file';
import { templateId, type Form, type FormDesign } from '@emberseal/domain/forms/model';

import { useFormLibrary } from '../forms/library';
import { pickFiles } from '../media/pickFiles';
import { shareFile } from '../media/shareFile';
import { useRow, useRows } from '../rows';
import type { Draft } from './drafts';

const newestId = ({ id, version }: Form) => templateId(id, version);

/** The newest version of every form. */
export function useNewestTemplates() {
  const forms = useRows(SHARED, 'forms');
  const templates = useRows(SHARED, 'templates');
  return useMemo(() => {
    const newest = new Set(forms?.map(newestId));
    return forms && templates?.filter(({ id }) => newest.has(id));
  }, [forms, templates]);
}

/** Undefined while it loads, and null for a form that has never been published. */
export function usePublishedForm(formId: string): Draft<'form'> | null | undefined {
  const templates = useRows(SHARED, 'templates');
  const newest = templates
    ?.filter((template) => template.formId === formId)
    .sort((a, b) => b.version - a.version)[0];
  const published = useMemo(
    () => (newest ? { basedOn: newest.version, design: designOf(newest) } : null),
    [newest],
  );
  return templates && published;
}

export const useVersion = (formId: string, version: number) =>
  useRow(SHARED, 'templates', version > 0 ? templateId(formId, version) : null);

export function useFormFiles() {
  const { listOptions } = useFormLibrary();
  return {
    exportForm: (design: FormDesign) =>
      shareFile({
        name: `${design.name}.json`,
        type: 'application/json',
        content: new TextEncoder().encode(writeFormFile(design, listOptions)),
      }),
    /** Undefined if the user backs out. */
    async pickForm(): Promise<FormDesign | undefined> {
      const [picked] = await pickFiles({ types: ['application/json'] });
      if (!picked) return undefined;
      try {
        checkFormFileSize(picked.file.size);
        return readFormFile(new TextDecoder().decode(await picked.file.read()), listOptions);
      } finally {
        picked.file.release();
      }
    },
  };
}
