import { dotted } from '@emberseal/domain/text/dotted';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { counted } from '@emberseal/domain/text/counting';

import type { DraftKind } from '../../application/builder/drafts';
import type { Drafting } from '../../application/builder/useDrafting';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/scale';
import { useIsWide } from '../../theme/useIsWide';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { confirm } from '../dialogs';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { Menu, type MenuAction } from '../Menu';
import { notify, notifyError } from '../notices';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { Stack } from '../Stack';
import { Tabs } from '../Tabs';
import { useUnhurriedState } from '../useUnhurriedState';
import { ColumnHeading } from './ColumnHeading';
import { DraftBanners } from './DraftBanners';
import { ProblemList, type Problem } from './ProblemList';

type Part = Readonly<{ label: string; content: ReactNode }>;

type Props<K extends DraftKind> = Readonly<{
  drafting: Drafting<K>;
  outline: Part;
  /** Beside the outline at a desk, and a tab on a phone. */
  preview: Part;
  /** A `SettingsPanel`, while something is selected. */
  settings: ReactNode;
  problems: readonly Problem[];
  actions?: readonly (MenuAction | false)[];
  onSelect: (key: string | undefined) => void;
  /** Called only when there is something to publish and nothing is wrong with it. */
  onPublish: () => void;
  children: ReactNode;
}>;

/** What the form builder and the workflow builder share. */
export function BuilderFrame<K extends DraftKind>(props: Props<K>) {
  const { drafting, outline, preview, settings, problems, actions = [], onSelect } = props;
  const { kind, design, published, changed, kept, fault, refusal, saveAgain } = drafting;
  const { colours } = useTheme();
  const wide = useIsWide();
  const go = useGo();
  const [wanted = 'outline', setTab] = useUnhurriedState<'outline' | 'preview' | 'problems'>();
  const tab = wide && wanted === 'preview' ? 'outline' : wanted;

  function publish() {
    if (!changed) return notify('Nothing has changed since this was published');
    if (problems.length === 0) return props.onPublish();
    setTab('problems');
    notifyError(`Put ${counted(problems.length, 'problem')} right before publishing.`);
  }

  async function discard() {
    const sure = await confirm({
      title: 'Discard this draft?',
      message: published ? 'The published version stays as it is.' : `This ${kind} will be gone.`,
      confirmLabel: 'Discard',
      danger: true,
    });
    if (!sure) return;
    await drafting.discard();
    go.back();
  }

  function openProblem(key: string | null) {
    onSelect(key ?? undefined);
    if (!key || problems.length === 1) setTab('outline');
  }

  const controls = (
    <Row gap="tiny">
      <IconButton icon="undo" label="Undo" {...drafting.undo} />
      <IconButton icon="redo" label="Redo" {...drafting.redo} />
      <Stack grow={!wide}>
        <Button icon="publish" label="Publish" onPress={publish} />
      </Stack>
    </Row>
  );
  const standing = [
    fault ? 'Draft not saved' : kept && 'Draft saved',
    published ? `Version ${published.basedOn} is published` : 'Not published yet',
  ];
  const discarding: MenuAction = {
    label: 'Discard draft',
    icon: 'delete-outline',
    danger: true,
    onPress: discard,
  };

  return (
    <Screen
      title={design.name.trim() || 'Untitled'}
      subtitle={dotted(...standing)}
      scroll={false}
      width="full"
      trailing={wide && controls}
      footer={!wide && controls}
      actions={<Menu title={design.name} actions={[...actions, kept && discarding]} />}
    >
      <DraftBanners {...{ fault, refusal, saveAgain }} />
      {wide && <Divider />}
      <View style={styles.columns}>
        <View style={styles.fill}>
          <View style={!wide && styles.tabs}>
            <Tabs
              value={tab}
              onChange={setTab}
              tabs={[
                { value: 'outline', label: outline.label },
                ...(wide ? [] : [{ value: 'preview' as const, label: preview.label }]),
                { value: 'problems', label: 'Problems', count: problems.length },
              ]}
            />
          </View>
          {tab === 'outline' && outline.content}
          {tab === 'preview' && preview.content}
          {tab === 'problems' && <ProblemList problems={problems} onOpen={openProblem} />}
        </View>
        {settings}
        {wide && (
          <View
            role="region"
            aria-label={preview.label}
            style={[styles.preview, { borderColor: colours.divider }]}
          >
            <ColumnHeading title={preview.label} />
            {preview.content}
          </View>
        )}
      </View>
      {props.children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  tabs: { paddingHorizontal: space.large },
  preview: { width: '36%', borderLeftWidth: 1 },
});
