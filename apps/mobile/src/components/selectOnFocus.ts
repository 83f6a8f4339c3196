import type { TextInputProps } from 'react-native';

/** For a field whose text is replaced more often than it is edited. */
export const selectOnFocus: TextInputProps = { selectTextOnFocus: true };
