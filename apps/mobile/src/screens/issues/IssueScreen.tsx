import type { ScreenProps } from '../../navigation/routes';
import { IssueDetail } from './IssueDetail';

export function IssueScreen({ route }: ScreenProps<'Issue'>) {
  return <IssueDetail key={route.params.issueId} {...route.params} />;
}
