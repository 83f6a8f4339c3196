import type { ReactNode } from 'react';

import { useDirectory, type Directory } from '../../application/people/directory';
import { LoadingScreen } from '../../components/LoadingScreen';

type Props = Readonly<{ large?: boolean; children: (directory: Directory) => ReactNode }>;

export function WithDirectory({ large, children }: Props) {
  const directory = useDirectory();
  // The admin is among the people, so none at all means that they are still downloading.
  if (directory?.people.length) return children(directory);
  return <LoadingScreen large={large} title="Users & Teams" />;
}
