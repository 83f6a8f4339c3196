import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { counted } from '@emberseal/domain/text/counting';
import type { ReportRequest } from '@emberseal/reports/request';

import { useReport, type Shared } from '../../application/reports/useReport';
import { useSiteSummary } from '../../application/rows';
import { useSiteChanges } from '../../application/syncState';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressSheet } from '../../components/ProgressSheet';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { KINDS, type FormProps } from './kinds';

const HANDING_OVER = Platform.select({
  web: { verb: 'Download', icon: 'tray-arrow-down' },
  default: { verb: 'Share', icon: 'export-variant' },
} as const);

type Props = Pick<FormProps, 'kind' | 'site'> &
  Readonly<{
    /** Such as "PDF". */
    product: string;
    /** False where there is nothing to report. */
    request: (() => ReportRequest) | false;
    children: ReactNode;
  }>;

/** A report's choices, above the button that makes it. */
export function ReportPage({ kind, site, product, request, children }: Props) {
  const { make, cancel, progress, shared } = useReport(site.id);
  const { title } = KINDS[kind];

  const footer = request && (
    <Stack gap="small">
      {shared && <Outcome {...shared} />}
      <Button
        icon={HANDING_OVER.icon}
        label={`${HANDING_OVER.verb} ${product}`}
        onPress={() => make(request())}
      />
    </Stack>
  );
  return (
    <Screen title={title} subtitle={site.name} footer={footer}>
      <SyncWarning siteId={site.id} />
      {children}
      {progress && <ProgressSheet title={title} {...progress} onCancel={cancel} />}
    </Screen>
  );
}

function SyncWarning({ siteId }: Readonly<{ siteId: string }>) {
  const { changes } = useSiteChanges(siteId);
  const behind = Boolean(useSiteSummary(siteId)?.gaps.length);
  if (!changes && !behind) return null;
  const fact = behind
    ? 'This site has not finished downloading.'
    : `This site has ${counted(changes, 'change')} still to sync.`;
  return (
    <Banner tone="waiting" icon="cloud-sync-outline" message={`${fact} The report will say so.`} />
  );
}

function Outcome({ names, lacking }: Readonly<Shared>) {
  const made = `Made ${names.length === 1 ? `“${names[0]}”` : counted(names.length, 'file')}`;
  if (lacking === 0) return <Banner tone="good" icon="check-circle-outline" message={made} />;
  return (
    <Banner
      tone="waiting"
      title={made}
      message={`It lacks ${counted(lacking, 'file')} that this device could not fetch. Make it again with signal, once everyone has synced.`}
    />
  );
}
