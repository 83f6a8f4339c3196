import { onFrom, see, stopsIn, type } from '../stop';

const stop = stopsIn<unknown>();

export const signedOutStops = [
  stop('sign-in', 'SignIn'),
  stop('sign-in-blank', 'SignIn', null, 'Sign in'),
  stop(
    'sign-in-unknown',
    'SignIn',
    null,
    async (_page, _scene, device) => device.allowConsole(/status of 400.*signInWithPassword/),
    type('E-mail address', 'nobody@emberseal.test'),
    type('Password', 'not a real password'),
    'Sign in',
    see('Account not found'),
  ),
  stop('forgot-password', 'ForgotPassword'),
  stop(
    'password-link-spent',
    'SignIn',
    null,
    (page) => page.goto('/set-password#spent'),
    see('This link cannot be used'),
  ),
];

const siteId = 'gone';

/** The first admin of an organisation with nothing in it, who also follows some dead links. */
export const newcomerStops = [
  stop('portfolio-empty', 'Portfolio'),
  stop('site-new', 'Portfolio', null, 'Create site', 'Create site'),
  stop('review-empty', 'Review'),
  stop('inspections-empty', 'Inspections'),
  stop('issues-empty', 'Issues'),
  stop('reports-empty', 'Reports'),
  stop('systems-empty', 'Systems'),
  stop('people-empty', 'People'),
  onFrom('teams-empty', 'Teams'),
  stop('drafts-empty', 'MyDrafts'),
  stop('sent-back-empty', 'SentBack'),
  stop('sync-empty', 'Sync'),
  stop('storage-empty', 'Storage'),
  stop('site-missing', 'Site', () => ({ siteId })),
  stop('plan-missing', 'Plan', () => ({ siteId, planId: 'gone' })),
  stop('record-missing', 'Record', () => ({ siteId, itemId: 'gone' })),
  stop('history-missing', 'History', () => ({ siteId, itemId: 'gone' })),
  stop('inspection-missing', 'Inspection', () => ({ siteId, inspectionId: 'gone' })),
  stop('issue-missing', 'Issue', () => ({ siteId, issueId: 'gone' })),
];
