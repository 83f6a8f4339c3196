import { labelledOptions } from '../../components/options';

export const FORMAT_NAMES = { pdf: 'PDF', xlsx: 'Excel file', csv: 'CSV file', zip: 'ZIP file' };

type Format = keyof typeof FORMAT_NAMES;

/** The props of a choice among some formats. The first is the usual one. */
export function formatChoice<Offered extends Format>(
  offered: readonly [Offered, ...Offered[]],
  chosen: string | undefined,
) {
  const value = offered.find((format) => format === chosen) ?? offered[0];
  return {
    label: 'Format',
    options: labelledOptions(offered, FORMAT_NAMES),
    value,
    help: value === 'csv' ? 'Holds the rows alone, with no totals or notes.' : undefined,
  };
}
