import { useState } from 'react';

import { counted } from '@emberseal/domain/text/counting';
import { wholeNumber, wholeNumberProblem } from '@emberseal/domain/text/wholeNumber';
import { labelsOn, MOST_BLANKS, STOCK_NAMES, STOCKS } from '@emberseal/reports/labels/stocks';
import type { ReportRequest } from '@emberseal/reports/request';

import { useCommands } from '../../application/commands';
import { useLabelSettings } from '../../application/reports/useLabelSettings';
import { Choice } from '../../components/Choice';
import { TextField } from '../../components/TextField';
import { Coverage, coverageOf } from './Coverage';
import { FORMAT_NAMES } from './formats';
import { ItemFilterFields } from './ItemFilterFields';
import type { FormProps } from './kinds';
import { ReportPage } from './ReportPage';
import { useItemChoices } from './useItemChoices';

/** Two lines on the smallest label. */
const CONTACT_CHARACTERS = 50;

const SUBJECTS = [
  { value: 'items', label: 'Recorded items' },
  { value: 'blanks', label: 'Blanks' },
] as const;

const STOCK_OPTIONS = STOCK_NAMES.map((value) => ({ value, label: `${labelsOn(value)} a sheet` }));

export function LabelsForm(props: FormProps) {
  const { filters, selection } = useItemChoices(props);
  const { newId } = useCommands();
  const { last, remember } = useLabelSettings();
  const [subject, setSubject] = useState<'items' | 'blanks'>('items');
  const [stock, setStock] = useState(last.stock);
  const [contact, setContact] = useState(last.contact);
  const [first, setFirst] = useState('1');
  const [typedCount, setTypedCount] = useState<string>();

  const blanks = subject === 'blanks';
  const count = typedCount ?? String(labelsOn(stock));
  const firstProblem = wholeNumberProblem(first, 1, labelsOn(stock)) ?? undefined;
  const countProblem = wholeNumberProblem(count, 1, MOST_BLANKS) ?? undefined;
  const ready = !firstProblem && (blanks ? !countProblem : selection?.items.length !== 0);

  function request(): ReportRequest {
    void remember({ stock, contact });
    const layout = { stock, contact: contact.trim(), used: wholeNumber(first) - 1 };
    return blanks
      ? { kind: 'blanks', count: wholeNumber(count), batchId: newId(), layout }
      : { kind: 'labels', filters, layout };
  }

  return (
    <ReportPage {...props} product={FORMAT_NAMES.pdf} request={ready && request}>
      <Choice label="Labels for" options={SUBJECTS} value={subject} onChange={setSubject} />
      {blanks ? (
        <TextField
          label="How many"
          help={`Up to ${counted(MOST_BLANKS, 'label')}. Scan one on site to bind it to an item.`}
          inputMode="numeric"
          value={count}
          error={countProblem}
          onChangeText={setTypedCount}
        />
      ) : (
        <>
          <Coverage kind="labels" {...coverageOf(selection)} />
          <ItemFilterFields {...props} filters={filters} />
        </>
      )}
      <Choice
        label="Label stock"
        help={`${stock}: ${STOCKS[stock].width} × ${STOCKS[stock].height} mm. Print at actual size.`}
        options={STOCK_OPTIONS}
        value={stock}
        onChange={setStock}
      />
      <TextField
        label="Contact"
        help="A phone number or e-mail address, printed on every label."
        maxLength={CONTACT_CHARACTERS}
        value={contact}
        onChangeText={setContact}
      />
      <TextField
        label="Start at label"
        help="For a sheet that is partly used, counting along the rows."
        inputMode="numeric"
        value={first}
        error={firstProblem}
        onChangeText={setFirst}
      />
    </ReportPage>
  );
}
