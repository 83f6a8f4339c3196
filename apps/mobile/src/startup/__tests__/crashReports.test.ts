/**
 * @jest-environment jsdom
 * @jest-environment-options {"url": "https://app.emberseal.test/sites/PRIVATE?email=PRIVATE#PRIVATE"}
 */
import { startCrashReports } from '../crashReports';

jest.mock('../bugsnag', () => jest.requireActual('../bugsnag.web'));

test('what Bugsnag sends holds the stack, and no message, address, token or thrown value', async () => {
  const bodies: string[] = [];
  const bothSent = new Promise<void>((resolve) => {
    jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementation((body) => {
      if (bodies.push(String(body)) === 2) resolve();
    });
  });
  const error = new TypeError('PRIVATE riser', { cause: new Error('PRIVATE@emberseal.test') });
  error.stack = `TypeError: PRIVATE\n    at saveRecord (https://app.emberseal.test/app.js#PRIVATE:1:2)`;

  startCrashReports('0'.repeat(32))(error);
  dispatchEvent(Object.assign(new Event('unhandledrejection'), { reason: { room: 'PRIVATE' } }));
  await bothSent;

  expect(bodies.join()).toContain('saveRecord');
  expect(bodies.join()).not.toContain('PRIVATE');
});
