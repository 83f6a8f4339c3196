import { dotted } from '@emberseal/domain/text/dotted';
import { CommonActions, useNavigation } from '@react-navigation/native';

import { useKeptForms, type KeptForm } from '../../application/keptForms';
import { useSiteSummary } from '../../application/rows';
import { Card } from '../../components/Card';
import { confirm } from '../../components/dialogs';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';

/** An issue or a note that was left unsaved. */
export function KeptFormCard({ form: { id, siteId, title, place } }: Readonly<{ form: KeptForm }>) {
  const navigation = useNavigation();
  const shelf = useKeptForms();
  const site = useSiteSummary(siteId)?.site;

  async function discard() {
    const question = {
      title: 'Discard this draft?',
      message: `What you entered in “${title}” will be lost.`,
      confirmLabel: 'Discard',
      danger: true,
    };
    if (await confirm(question)) await shelf.remove(id);
  }

  return (
    <Card rows>
      <ListRow
        icon="note-edit-outline"
        title={title}
        subtitle={dotted(site?.name, 'Only on this device')}
        after={
          <IconButton
            icon="trash-can-outline"
            tone="muted"
            label={`Discard ${title}`}
            onPress={discard}
          />
        }
        onPress={() => navigation.dispatch(CommonActions.navigate(place[0], place[1]))}
      />
    </Card>
  );
}
