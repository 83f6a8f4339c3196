import { render } from '@testing-library/react-native';

import { lagging } from '../lagging';

test('a lagging part is drawn once for a change, after what is around it, and never for none', async () => {
  const drawn: string[] = [];
  function Line({ name, count }: Readonly<{ name: string; count: number }>) {
    drawn.push(`${name} ${count}`);
    return null;
  }
  const LaggingLine = lagging(Line);
  const panes = (count: number) => (
    <>
      <LaggingLine name="list" count={count} />
      <Line name="item" count={count} />
    </>
  );

  const { rerender } = await render(panes(1));
  await rerender(panes(2));
  await rerender(panes(2));
  expect(drawn).toEqual(['list 1', 'item 1', 'item 2', 'list 2', 'item 2']);
});
