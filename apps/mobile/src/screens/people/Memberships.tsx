import { useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/options';
import { SomeOf } from '../../components/SomeOf';
import { NoRows } from './NoRows';

type Props = Readonly<{
  title: string;
  icon: IconName;
  words: Readonly<{ add: string; remove: string; none: string }>;
  joined: readonly Option[];
  offered: readonly Option[];
  onOpen: (id: string) => void;
  onSet: (id: string, member: boolean) => unknown;
  onRemove: (removed: { id: string; name: string }) => unknown;
}>;

/** The members of one team, or the teams of one person. */
export function Memberships(props: Props) {
  const { title, icon, words, joined, offered, onOpen, onSet, onRemove } = props;
  const [choosing, setChoosing] = useState(false);
  const ids = joined.map(({ value }) => value);
  return (
    <Card
      rows
      title={title}
      trailing={
        offered.length > 0 && (
          <Button variant="text" icon="plus" label={words.add} onPress={() => setChoosing(true)} />
        )
      }
    >
      {joined.length === 0 && <NoRows>{words.none}</NoRows>}
      <SomeOf list={joined}>
        {({ value: id, label: name, description }) => (
          <ListRow
            key={id}
            brief
            icon={icon}
            title={name}
            subtitle={description}
            onPress={() => onOpen(id)}
            after={
              <IconButton
                icon="close"
                tone="muted"
                label={`${words.remove} ${name}`}
                onPress={() => onRemove({ id, name })}
              />
            }
          />
        )}
      </SomeOf>
      {choosing && (
        <ChoiceSheet
          multiple
          title={title}
          options={offered}
          selected={ids}
          onPick={(id) => onSet(id, !ids.includes(id))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
