import { SHARED } from '@emberseal/domain/commands/collections';
import { blankForm, copyName } from '@emberseal/domain/forms/design/editing';
import { designOf } from '@emberseal/domain/forms/design/file';
import type { Form, FormDesign } from '@emberseal/domain/forms/model';
import { sortedBy } from '@emberseal/domain/lists/sortedBy';

import { useListed, useStartDraft, type Listed } from '../../application/builder/drafts';
import { useFormFiles, useNewestTemplates } from '../../application/builder/forms';
import { useCommands } from '../../application/commands';
import { useRows } from '../../application/rows';
import { askName } from '../../components/builder/askName';
import type { MenuAction } from '../../components/Menu';
import { notify } from '../../components/notices';
import { useGo } from '../../navigation/useGo';

/** `design` is the draft where there is one. */
export type ListedForm = Listed<'form', Form> & { design: FormDesign };

const USUAL_WORKFLOW = 'installation';

const retiredLast = ({ published }: ListedForm) => (published?.retired ? 1 : 0);

export function useForms() {
  const go = useGo();
  const { run, newId } = useCommands();
  const { exportForm, pickForm } = useFormFiles();
  const startDraft = useStartDraft('form');
  const listed = useListed('form', useRows(SHARED, 'forms'));
  const templates = useNewestTemplates();
  const forms = listed?.flatMap((form): ListedForm[] => {
    const design = form.draft ?? templates?.find(({ formId }) => formId === form.id);
    return design ? [{ ...form, design }] : [];
  });

  async function build(design: FormDesign | undefined) {
    if (!design) return;
    const formId = newId();
    await startDraft(formId, designOf(design));
    go.to('FormBuilder', { formId });
  }

  async function buildFrom(design: FormDesign, suggestion?: string) {
    const name = await askName('form', suggestion);
    if (name) await build({ ...design, name });
  }

  async function setRetired({ id: formId, name }: Form, retired: boolean) {
    await run('form.retire', SHARED, { formId, retired });
    notify(`${name} ${retired ? 'retired' : 'brought back'}`, {
      undo: () => run('form.retire', SHARED, { formId, retired: !retired }),
    });
  }

  const actionsOn = ({ design, published }: ListedForm): (MenuAction | undefined)[] => [
    {
      label: 'Make a copy',
      icon: 'content-copy',
      onPress: () => buildFrom(design, copyName(design.name)),
    },
    {
      label: 'Export',
      description: 'As a JSON file that can be imported',
      icon: 'tray-arrow-up',
      onPress: () => exportForm(design),
    },
    published && {
      label: published.retired ? 'Bring back' : 'Retire',
      description: published.retired
        ? 'Offer it for new records again'
        : 'Stop offering it for new records. Existing ones keep it',
      icon: 'archive-outline',
      onPress: () => setRetired(published, !published.retired),
    },
  ];

  return {
    forms: templates && forms && sortedBy(forms, retiredLast),
    create: () => buildFrom(blankForm(USUAL_WORKFLOW, newId())),
    importForm: () => pickForm().then(build),
    actionsOn,
  };
}
