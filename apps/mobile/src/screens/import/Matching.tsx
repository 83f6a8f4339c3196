import { useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { counted } from '@emberseal/domain/text/counting';
import type { Register } from '@emberseal/reports/register/Register';

import type { Importing } from '../../application/import/useImport';
import { usePreview } from '../../application/import/usePreview';
import type { Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { Tabs } from '../../components/Tabs';
import { useIsWide } from '../../theme/useIsWide';
import { ColumnMatches } from './ColumnMatches';
import { PreviewPane } from './PreviewPane';
import { SourceChoices } from './SourceChoices';
import { ValueMatches } from './ValueMatches';

export const TITLE = 'Import a register';

const STEPS = [
  { value: 'columns', label: 'Columns' },
  { value: 'values', label: 'Values' },
  { value: 'preview', label: 'Preview' },
] as const;

const CHECKING = { label: 'Checking the rows', busy: true, onPress: () => undefined };

type Step = (typeof STEPS)[number]['value'];
type Props = Readonly<{ siteId: string; opened: Register; importing: Importing }>;

/** On a phone the preview is the last step. At a desk it stays beside the other two. */
export function Matching({ siteId, opened, importing }: Props) {
  const previewing = usePreview(siteId, opened);
  const wide = useIsWide();
  const [chosen, setChosen] = useState<Step>('columns');
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  if (typeof previewing === 'string') return <NotReady why={previewing} />;

  function setStep(value: Step) {
    setChosen(value);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  const { register, preview, unanswered, behind } = previewing;
  const step = wide && chosen === 'preview' ? 'values' : chosen;
  const next = STEPS[STEPS.findIndex(({ value }) => value === step) + 1];
  const ready: Action | false = preview.fresh.length > 0 &&
    unanswered.length === 0 && {
      label: `Import ${counted(preview.fresh.length, 'item')}`,
      icon: 'tray-arrow-down',
      onPress: () => previewing.isOvertaken() || importing.start(register, preview),
    };
  const start = behind ? CHECKING : ready;
  const onward: Action | false = next
    ? { label: 'Next', icon: 'arrow-right', onPress: () => setStep(next.value) }
    : start;

  const steps = (
    <Screen
      scrollRef={scroller}
      title={TITLE}
      subtitle={`${register.fileName} · ${counted(register.table.lines.length, 'row')}`}
      actions={
        <IconButton
          icon="folder-open-outline"
          label="Choose another file"
          onPress={importing.pick}
        />
      }
      toolbar={<Tabs tabs={wide ? STEPS.slice(0, -1) : STEPS} value={step} onChange={setStep} />}
      mainAction={!wide && onward}
    >
      {step === 'columns' && <SourceChoices previewing={previewing} />}
      {step === 'columns' && <ColumnMatches previewing={previewing} />}
      {step === 'values' && <ValueMatches previewing={previewing} />}
      {step === 'preview' && <PreviewPane previewing={previewing} />}
    </Screen>
  );
  const beside = (
    <Screen title="Preview" mainAction={start}>
      <PreviewPane previewing={previewing} />
    </Screen>
  );
  return <SplitView list={steps} detail={beside} detailWidth="46%" />;
}

function NotReady({ why }: Readonly<{ why: 'loading' | 'noForms' }>) {
  return (
    <Screen title={TITLE}>
      {why === 'loading' ? (
        <Loading label={CHECKING.label} />
      ) : (
        <EmptyState
          icon="form-select"
          title="There is no form to import into"
          message="An admin publishes forms, under Forms."
        />
      )}
    </Screen>
  );
}
