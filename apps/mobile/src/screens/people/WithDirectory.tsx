import type { ReactNode } from 'react';

import { useDirectory, type Directory } from '../../application/people/directory';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';

type Props = Readonly<{ large?: boolean; children: (directory: Directory) => ReactNode }>;

export function WithDirectory({ large, children }: Props) {
  const directory = useDirectory();
  // The admin is among the people, so none at all means that they are still downloading.
  if (directory?.people.length) return children(directory);
  return (
    <Screen large={large} title="Users & Teams">
      <Loading />
    </Screen>
  );
}
