import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { TeamDetail } from './TeamDetail';
import { WithDirectory } from './WithDirectory';

export function TeamScreen({ route }: ScreenProps<'Team'>) {
  const { teamId } = route.params;
  const go = useGo();
  return (
    <WithDirectory>
      {(directory) => (
        <TeamDetail key={teamId} directory={directory} teamId={teamId} onClose={go.back} />
      )}
    </WithDirectory>
  );
}
