import { useEffect, useState } from 'react';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { addDialogHost, type Question } from './dialogs';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';
import { TextField } from './TextField';

/** Shows what `confirm`, `askText` and `askReason` ask. */
export function DialogHost() {
  const [question, setQuestion] = useState<Question>();
  useEffect(() => addDialogHost(setQuestion), []);
  return question ? <Dialog key={question.key} question={question} /> : null;
}

function Dialog({ question }: Readonly<{ question: Question }>) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, text, answer } = question;
  const [typed, setTyped] = useState(text?.initial ?? '');
  const [tried, setTried] = useState(false);
  const problem = text && problemWith(typed.trim(), text);
  const cancel = () => answer(undefined);
  const accept = () => (problem ? setTried(true) : answer(typed.trim()));
  return (
    <SheetFrame
      topmost
      title={title}
      onClose={cancel}
      gap="medium"
      footer={
        <ButtonRow>
          <Button variant="outlined" label={cancelLabel} onPress={cancel} />
          <Button
            variant={danger ? 'dangerFilled' : 'filled'}
            label={confirmLabel}
            onPress={accept}
          />
        </ButtonRow>
      }
    >
      {message ? <Text tone="muted">{message}</Text> : null}
      {text?.suggestions && (
        <ChipRow wrap>
          {text.suggestions.map((words) => (
            <Chip
              key={words}
              label={words}
              selected={typed === words}
              onPress={() => setTyped(words)}
            />
          ))}
        </ChipRow>
      )}
      {text && (
        <TextField
          autoFocus
          label={text.label}
          placeholder={text.placeholder}
          multiline={text.multiline}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={text.multiline ? undefined : accept}
          error={tried ? problem : undefined}
        />
      )}
    </SheetFrame>
  );
}

function problemWith(
  typed: string,
  { missing = 'Fill this in first.', maxLength = Infinity }: NonNullable<Question['text']>,
) {
  if (typed === '') return missing;
  return typed.length > maxLength ? `Use ${maxLength} characters or fewer.` : undefined;
}
