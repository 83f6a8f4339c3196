import { createContext, use, type RefObject } from 'react';
import type { ScrollView, TextInput } from 'react-native';

import type { Field, Questions, Value, Values } from '@emberseal/domain/forms/model';

import type { FormLibrary } from '../../application/forms/library';
import type { FieldProps } from '../Field';
import type { Shutter } from '../media/AddAttachment';

export type Surroundings = Readonly<{
  form: Questions;
  library: FormLibrary;
  /** Where its files belong: a site's id, or `SHARED`. */
  scope: string;
  /** The same across restarts, so that Android can hand a photo back to the field that asked. */
  slot?: string;
  scrollRef?: RefObject<ScrollView | null>;
  /** The camera of each photo field that is showing, by path. */
  shutters: Map<string, Shutter | null>;
}>;

export const SurroundingsContext = createContext<Surroundings | null>(null);

/** Changes on every keystroke, so only controls that depend on other answers read it. */
export const ValuesContext = createContext<Values>({});

export function useSurroundings(): Surroundings {
  const surroundings = use(SurroundingsContext);
  if (!surroundings) throw new Error('A form control needs a FormView above it.');
  return surroundings;
}

export type OnAnswer = (path: string, value: Value | undefined, blankRow?: Values) => void;

export type ControlProps = Readonly<{
  field: Field;
  path: string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** The label, help and error to put around the control. */
  frame: FieldProps;
  inputRef: RefObject<TextInput | null>;
  /** The next photo that its section still needs. */
  nextPhoto?: Field;
}>;
