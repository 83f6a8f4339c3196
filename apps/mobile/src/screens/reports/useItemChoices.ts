import { useMemo } from 'react';

import { isCalendarDate } from '@emberseal/domain/calendar/dates';
import type { Filters } from '@emberseal/reports/request';

import { useReportSelection } from '../../application/reports/useReportSelection';
import { KINDS, type FormProps } from './kinds';

const DAYS = ['from', 'until', 'asAt'];

/** The filters in force on a report of items, and what they take in. A link may hold any text. */
export function useItemChoices({ kind, site, choices }: FormProps) {
  const filters = useMemo((): Filters => {
    const obeyed = Object.entries(choices).filter(
      ([name, value]) =>
        KINDS[kind].filters.some((offered) => offered === name) &&
        (DAYS.includes(name) ? isCalendarDate(String(value)) : value),
    );
    return Object.fromEntries(obeyed);
  }, [kind, choices]);
  return { filters, selection: useReportSelection(site.id, filters) };
}
