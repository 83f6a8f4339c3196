import { fold, matcher } from '@emberseal/domain/search/matching';
import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { askText } from './dialogs';
import { EmptyState } from './EmptyState';
import { List } from './List';
import { OptionRow } from './OptionRow';
import type { Option } from './options';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';

type Props<Value extends string> = Readonly<{
  title: string;
  options: readonly Option<Value>[];
  selected: readonly Value[];
  /** Stays open, so that several options can be ticked. */
  multiple?: boolean;
  onPick: (value: Value) => unknown;
  /** Offers a typed answer that is not on the list. */
  onOther?: (text: string) => unknown;
  onClear?: () => unknown;
  onClose: () => void;
}>;

const MOST_WITHOUT_SEARCH = 8;

export function ChoiceSheet<Value extends string>(props: Props<Value>) {
  const { title, options, selected, multiple, onPick, onOther, onClear, onClose } = props;
  const [query, setQuery] = useState('');
  const found = useFoundOptions(options, query);
  const long = options.length > MOST_WITHOUT_SEARCH;
  const clear = selected.length > 0 ? onClear : undefined;

  function answer(give: () => unknown) {
    if (!multiple) onClose();
    return give();
  }

  async function askOther() {
    const text = await askText({
      title,
      label: 'Your answer',
      initial: query,
      confirmLabel: 'Use this answer',
    });
    if (text !== undefined) await answer(() => onOther?.(text));
  }

  // A list's rows may lag, and a quick second tick must not undo the first.
  const pick = useLatestCallback((value: Value) => answer(() => onPick(value)));

  const row = ({ value, label, description }: Option<Value>) => ({
    role: multiple ? ('checkbox' as const) : ('radio' as const),
    label,
    description,
    checked: selected.includes(value),
    onPress: () => pick(value),
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={!long}
      toolbar={long && <SearchBox label="Search options" value={query} onChangeText={setQuery} />}
      footer={
        (clear ?? onOther ?? multiple) && (
          <ButtonRow>
            {clear && <Button variant="outlined" label="Clear" onPress={() => answer(clear)} />}
            {onOther && (
              <Button variant="outlined" icon="pencil-outline" label="Other" onPress={askOther} />
            )}
            {multiple && <Button label="Done" onPress={onClose} />}
          </ButtonRow>
        )
      }
      gap="none"
    >
      {long ? (
        <List
          data={found}
          criteria={query}
          extraData={selected}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => <OptionRow {...row(item)} />}
          empty={<EmptyState icon="magnify" title="Nothing matches" message="Try fewer letters." />}
        />
      ) : (
        options.map((option) => <OptionRow key={option.value} {...row(option)} />)
      )}
    </Sheet>
  );
}

function useFoundOptions<Value extends string>(options: readonly Option<Value>[], query: string) {
  const texts = useMemo(
    () => options.map(({ label, description = '' }) => fold(`${label} ${description}`)),
    [options],
  );
  const matches = matcher(query);
  return options.filter((_, index) => matches(texts[index] ?? ''));
}
