/** A property's name as words: `dueDate` gives "due date". */
export function keyWords(key: string): string {
  return key.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
}

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
