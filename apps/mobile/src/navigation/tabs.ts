/** The stack's name for the navigator that holds the tabs. */
export const HOME = 'Home';

export const TAB_NAMES = ['Portfolio', 'Inspections', 'Issues', 'Sync', 'More'] as const;

export const isTab = (name: string) => TAB_NAMES.some((tab) => tab === name);
