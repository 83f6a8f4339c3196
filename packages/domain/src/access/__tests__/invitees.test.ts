import { inviteesText, readInvitees } from '../invitees';

const JO = { email: 'jo@example.com', name: 'Jo' };
const SAM = { email: 'sam.lee@example.co.uk', name: 'Sam Lee' };

test.each([
  [' JO@Example.com ', [JO]],
  ['jo@example.com, sam.lee@example.co.uk,', [JO, SAM]],
  ['jo@example.com\r\n\r\nsam.lee@example.co.uk; Jo@example.com', [JO, SAM]],
  ['mailto:jo@example.com sam.lee@example.co.uk.', [JO, SAM]],
  ['Jo Ødegård <jo@example.com>, <sam.lee@example.co.uk>', [{ ...JO, name: 'Jo Ødegård' }, SAM]],
  ['"Hill, Jo" <jo@example.com>, sam.lee@example.co.uk', [{ ...JO, name: 'Hill, Jo' }, SAM]],
  ['Hill, Jo <jo@example.com>; sam.lee@example.co.uk', [{ ...JO, name: 'Hill, Jo' }, SAM]],
  ["'jo@example.com' <jo@example.com>", [JO]],
  ['Jo\tHill\tjo@example.com', [{ ...JO, name: 'Jo Hill' }]],
  ["o'neil+site@example.com", [{ email: "o'neil+site@example.com", name: "O'neil" }]],
])('reads %j, and reads back what it writes', (text, invitees) => {
  expect(readInvitees(text)).toEqual({ invitees, unreadable: [] });
  expect(readInvitees(inviteesText(invitees))).toEqual({ invitees, unreadable: [] });
});

test.each(['sam.example.com', 'sam@example', 'sam@@example.com', 'sam lee@example.com', 'Sam <>'])(
  'names %j as unreadable rather than guess',
  (entry) => {
    expect(readInvitees(`jo@example.com, ${entry}`)).toEqual({
      invitees: [JO],
      unreadable: [entry],
    });
  },
);
