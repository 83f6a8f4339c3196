import { removeDefect, saveDefect } from './defects';
import { editIssue } from './editIssue';
import { pinDefect, raiseIssue } from './raiseIssue';
import { addEvidence, closeIssue, reopenIssue } from './resolving';
import { markReady, noteIssue, startWork, stillPresent } from './working';

export const issueCommands = {
  'issue.raise': raiseIssue,
  'issue.pin': pinDefect,
  'issue.edit': editIssue,
  'issue.note': noteIssue,
  'issue.start': startWork,
  'issue.ready': markReady,
  'issue.stillPresent': stillPresent,
  'issue.evidence': addEvidence,
  'issue.close': closeIssue,
  'issue.reopen': reopenIssue,
  'defect.save': saveDefect,
  'defect.remove': removeDefect,
};
