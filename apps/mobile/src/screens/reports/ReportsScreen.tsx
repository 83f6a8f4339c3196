import { useSitesByName } from '../../application/sites/siteLists';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { namedOption } from '../../components/options';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';
import { AuditForm } from './AuditForm';
import { IssuesForm } from './IssuesForm';
import { ItemsForm } from './ItemsForm';
import { KIND_NAMES, KINDS, type FormProps, type KindName } from './kinds';
import { LabelsForm } from './LabelsForm';
import type { ReportChoices } from './routes';

const NO_CHOICES: ReportChoices = {};

function ReportForm(props: FormProps) {
  if (props.kind === 'audit') return <AuditForm {...props} />;
  if (props.kind === 'issues') return <IssuesForm {...props} />;
  return props.kind === 'labels' ? <LabelsForm {...props} /> : <ItemsForm {...props} />;
}

export function ReportsScreen({ route, navigation }: ScreenProps<'Reports'>) {
  const choices = route.params ?? NO_CHOICES;
  const go = useGo();
  const wide = useIsWide();
  const { active, archived } = useSitesByName();
  const sites = [...active, ...archived].map(({ site }) => site);
  const site = choices.siteId ? sites.find(({ id }) => id === choices.siteId) : sites[0];
  const named = KIND_NAMES.find((name) => name === choices.kind);
  const kind = named ?? (wide || choices.itemId ? 'sheets' : undefined);

  const form = site && kind && (
    <ReportForm
      key={`${site.id}/${kind}`}
      {...{ kind, site, choices }}
      choose={(changed) => navigation.setParams(changed)}
    />
  );
  if (form && !wide) return form;

  function open(name: KindName) {
    const params = { siteId: site?.id, kind: name };
    if (wide) navigation.replaceParams(params);
    else go.push('Reports', params);
  }

  const list = (
    <Screen large title="Reports" subtitle="Made on this device, with or without signal">
      {sites.length > 0 && (
        <Choice
          label="Site"
          options={sites.map(namedOption)}
          value={site?.id}
          onChange={(siteId) => navigation.replaceParams({ siteId, kind: named })}
        />
      )}
      {site ? (
        <Card rows>
          {KIND_NAMES.map((name) => (
            <ListRow
              key={name}
              title={KINDS[name].title}
              subtitle={KINDS[name].summary}
              leading={<IconDisc icon={KINDS[name].icon} />}
              selected={name === kind}
              chevron={!wide}
              onPress={() => open(name)}
            />
          ))}
        </Card>
      ) : (
        <EmptyState
          icon="file-chart-outline"
          title={choices.siteId ? 'That site is not on this device' : 'No sites yet'}
          message="Reports can be made for any site that your teams have access to, once it has downloaded."
        />
      )}
    </Screen>
  );
  return <SplitView list={list} detail={form} detailWidth="52%" />;
}
