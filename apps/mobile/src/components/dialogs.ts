type Wording = Readonly<{
  title: string;
  message?: string;
  /** Names the deed, such as "Remove building". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}>;

type TextWanted = Readonly<{
  label: string;
  initial?: string;
  placeholder?: string;
  /** Common answers, one tap each. */
  suggestions?: readonly string[];
  multiline?: boolean;
  maxLength?: number;
  /** Shown when the answer is left empty. */
  missing?: string;
}>;

export type Question = Wording &
  Readonly<{ key: number; text?: TextWanted; answer: (text: string | undefined) => void }>;

type Host = (question: Question | undefined) => void;

let hosts: readonly Host[] = [];
let waiting: readonly Question[] = [];
let asked = 0;
let showingIn: Host | undefined;

// iOS presents a modal only from the one on top, so the newest host shows the question.
function present() {
  const host = waiting[0] && hosts.at(-1);
  // React keeps each update that changes nothing until its host is next drawn, so none is sent.
  if (showingIn !== host) showingIn?.(undefined);
  showingIn = host;
  host?.(waiting[0]);
}

export function addDialogHost(host: Host): () => void {
  hosts = [...hosts, host];
  present();
  return () => {
    hosts = hosts.filter((other) => other !== host);
    present();
  };
}

function ask(wording: Wording, text?: TextWanted): Promise<string | undefined> {
  const key = ++asked;
  return new Promise((resolve) => {
    function answer(given: string | undefined) {
      waiting = waiting.filter((question) => question.key !== key);
      present();
      resolve(given);
    }
    waiting = [...waiting, { ...wording, key, text, answer }];
    present();
  });
}

export async function confirm(wording: Wording): Promise<boolean> {
  return (await ask(wording)) !== undefined;
}

/** Gives trimmed text that is never empty, or undefined if the user backs out. */
export function askText(question: Wording & TextWanted): Promise<string | undefined> {
  return ask(question, question);
}

export function askReason(question: Wording & Partial<TextWanted>): Promise<string | undefined> {
  return askText({ label: 'Reason', multiline: true, missing: 'Give a reason.', ...question });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });
}

export function confirmRemoval(thing: string, message?: string): Promise<boolean> {
  return confirm({ title: `Remove ${thing}?`, message, confirmLabel: 'Remove', danger: true });
}
