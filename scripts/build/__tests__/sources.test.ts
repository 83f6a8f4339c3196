import { assertOnlyProductCode } from '../sources';

test.each(['/dev/accounts.json', 'test/support/mail.ts', '/packages/domain/src/__tests__/site.ts'])(
  'a release that holds %s is refused, naming it',
  (file) => {
    expect(() => assertOnlyProductCode(['/apps/mobile/App.tsx', file])).toThrow(file);
  },
);

test("a library's own folder called dev is no reason to refuse a release", () => {
  expect(() => assertOnlyProductCode(['/node_modules/expo/dev/index.js'])).not.toThrow();
});
