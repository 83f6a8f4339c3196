import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { PersonDetail } from './PersonDetail';
import { WithDirectory } from './WithDirectory';

export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { userId } = route.params;
  const go = useGo();
  return (
    <WithDirectory>
      {(directory) => (
        <PersonDetail key={userId} directory={directory} userId={userId} onClose={go.back} />
      )}
    </WithDirectory>
  );
}
