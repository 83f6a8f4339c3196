import type { TextInputProps } from 'react-native';

/**
 * `selectTextOnFocus` waits for a timer, which a busy browser runs after the first key, so that
 * 220 becomes 20. Safari does need the timer, and here a key calls it off.
 */
export const selectOnFocus: TextInputProps = {
  onFocus({ target: box }) {
    if (!(box instanceof HTMLInputElement)) return;
    box.select();
    const again = setTimeout(() => box.matches(':focus') && box.select());
    box.addEventListener('input', () => clearTimeout(again), { once: true });
  },
};
