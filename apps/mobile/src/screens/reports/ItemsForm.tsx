import type { ReportRequest } from '@emberseal/reports/request';

import { useIsOffline } from '../../application/syncState';
import { Banner } from '../../components/Banner';
import { Choice } from '../../components/Choice';
import { Coverage, coverageOf } from './Coverage';
import { FORMAT_NAMES, formatChoice } from './formats';
import { ItemFilterFields } from './ItemFilterFields';
import type { FormProps } from './kinds';
import { PackContents } from './PackContents';
import { ReportPage } from './ReportPage';
import { StatusCounts } from './StatusCounts';
import { useItemChoices } from './useItemChoices';

/** Record sheets, the numbered plan, the register and the handover pack. */
export function ItemsForm(props: FormProps) {
  const { kind, site, choices, choose } = props;
  const { filters, selection } = useItemChoices(props);
  const offline = useIsOffline();
  const sheet = formatChoice(['xlsx', 'csv'], choices.format);
  const whole = kind === 'pack' ? 'zip' : 'pdf';

  function request(): ReportRequest {
    if (kind === 'register') return { kind, filters, format: sheet.value };
    return { kind: kind === 'plan' || kind === 'pack' ? kind : 'sheets', filters };
  }

  return (
    <ReportPage
      {...props}
      product={FORMAT_NAMES[kind === 'register' ? sheet.value : whole]}
      request={(kind === 'plan' || selection?.items.length !== 0) && request}
    >
      {kind === 'pack' && offline && (
        <Banner
          tone="waiting"
          icon="cloud-off-outline"
          message="With no signal, the pack holds only the original photos and videos that are on this device. It lists the rest."
        />
      )}
      <Coverage kind={kind} {...coverageOf(selection)}>
        {kind === 'pack' && selection && <StatusCounts items={selection.items} />}
      </Coverage>
      {kind === 'register' && <Choice {...sheet} onChange={(format) => choose({ format })} />}
      <ItemFilterFields {...props} filters={filters} />
      {kind === 'pack' && <PackContents site={site} />}
    </ReportPage>
  );
}
