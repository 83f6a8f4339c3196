/** "Level 2" comes before "Level 10". On a phone, `localeCompare` makes a collator for each pair. */
export const compareText = new Intl.Collator('en-GB', { numeric: true }).compare;

export const byName = (a: { name: string }, b: { name: string }) => compareText(a.name, b.name);
