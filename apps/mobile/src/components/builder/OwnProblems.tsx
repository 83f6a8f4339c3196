import { Banner } from '../Banner';
import type { Problem } from './ProblemList';

type Props = Readonly<{ problems: readonly Problem[]; of: string }>;

/** What is wrong with one field, section or stage. */
export function OwnProblems({ problems, of }: Props) {
  const messages = problems.filter(({ key }) => key === of).map(({ message }) => message);
  return messages.length > 0 && <Banner tone="waiting" message={messages.join('\n')} />;
}
