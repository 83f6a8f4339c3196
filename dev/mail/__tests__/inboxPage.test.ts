import { inboxPage } from '../inboxPage';

test("a message's subject, recipient and body cannot add markup to the inbox page", () => {
  const markup = '"><marquee>';
  const page = inboxPage([
    { from: markup, to: [markup], subject: markup, text: markup, html: markup, receivedAt: 0 },
  ]);
  expect(page).toContain('&lt;marquee&gt;');
  expect(page).not.toContain('<marquee>');
});
