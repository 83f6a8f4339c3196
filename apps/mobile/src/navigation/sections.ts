import type { RouteName } from './routes';

/** The destination that each inner screen belongs to. Any that is not listed is Portfolio's. */
export const SECTIONS: Readonly<Record<string, RouteName | undefined>> = {
  Activity: 'People',
  Person: 'People',
  Team: 'People',
  FormBuilder: 'Forms',
  Lists: 'Forms',
  WorkflowBuilder: 'Workflows',
  Inspection: 'Inspections',
  InspectionSummary: 'Inspections',
  ScheduleInspection: 'Inspections',
  Issue: 'Issues',
  NewIssue: 'Issues',
  Storage: 'Sync',
  ForgotPassword: 'SignIn',
};
