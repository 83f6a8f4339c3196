import { useTheme } from './useTheme';

/**
 * Themes what the browser draws: scrollbars, pickers and the focus ring. The ring lies inside its
 * control, so that no scrolling parent clips it. Text fields draw their own.
 */
export function SystemChrome() {
  const { dark, colours } = useTheme();
  return (
    <style>{`
      :root { color-scheme: ${dark ? 'dark' : 'light'}; background: ${colours.page}; }
      body { -webkit-font-smoothing: antialiased; }
      :focus-visible:not(input, textarea) {
        outline: 2px solid ${colours.accent};
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px ${colours.page};
      }
      input:focus-visible, textarea:focus-visible { outline: none; }
      input::-webkit-search-cancel-button { display: none; }
    `}</style>
  );
}
