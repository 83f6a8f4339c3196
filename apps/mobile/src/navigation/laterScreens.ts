import type { ComponentType } from 'react';

import { warmUp } from '../application/warmUp';
import type { RouteName } from './routes';

export const warmUpLibraries = (signal: AbortSignal) =>
  warmUp(
    [
      () => require('react-native-reanimated'),
      () => require('react-native-gesture-handler'),
      () => require('formik'),
      // A new style makes a browser restyle the whole page, which a first sheet's tap would wait for.
      () => require('../components/SheetFrame'),
      () => require('../components/Sheet'),
      () => require('../components/SearchBox'),
    ],
    signal,
  );

export const rehearsal = (): ComponentType => require('./Rehearsal').Rehearsal;

export type LaterName = Exclude<RouteName, 'SignIn' | 'Portfolio'>;

/**
 * Each is evaluated when it is first opened. They make one chunk, and not one each, because Expo
 * moves whatever two chunks share into the first load.
 */
export const LATER_SCREENS: Record<LaterName, () => ComponentType<object>> = {
  More: () => require('../screens/account/MoreScreen').MoreScreen,
  Settings: () => require('../screens/account/SettingsScreen').SettingsScreen,
  Forms: () => require('../screens/forms/FormsScreen').FormsScreen,
  FormBuilder: () => require('../screens/forms/FormBuilderScreen').FormBuilderScreen,
  Lists: () => require('../screens/forms/ListsScreen').ListsScreen,
  Import: () => require('../screens/import/ImportScreen').ImportScreen,
  Inspections: () => require('../screens/inspections/InspectionsScreen').InspectionsScreen,
  Inspection: () => require('../screens/inspections/InspectionScreen').InspectionScreen,
  InspectionSummary: () =>
    require('../screens/inspections/InspectionSummaryScreen').InspectionSummaryScreen,
  ScheduleInspection: () =>
    require('../screens/inspections/ScheduleInspectionScreen').ScheduleInspectionScreen,
  Issues: () => require('../screens/issues/IssuesScreen').IssuesScreen,
  Issue: () => require('../screens/issues/IssueScreen').IssueScreen,
  NewIssue: () => require('../screens/issues/NewIssueScreen').NewIssueScreen,
  Defects: () => require('../screens/issues/DefectsScreen').DefectsScreen,
  History: () => require('../screens/items/HistoryScreen').HistoryScreen,
  Scan: () => require('../screens/items/ScanScreen').ScanScreen,
  Label: () => require('../screens/items/LabelScreen').LabelScreen,
  SentBack: () => require('../screens/items/SentBackScreen').SentBackScreen,
  People: () => require('../screens/people/PeopleScreen').PeopleScreen,
  Person: () => require('../screens/people/PersonScreen').PersonScreen,
  Team: () => require('../screens/people/TeamScreen').TeamScreen,
  Activity: () => require('../screens/people/ActivityScreen').ActivityScreen,
  SiteAccess: () => require('../screens/people/SiteAccessScreen').SiteAccessScreen,
  ForgotPassword: () => require('../screens/people/ForgotPasswordScreen').ForgotPasswordScreen,
  Plan: () => require('../screens/plans/PlanScreen').PlanScreen,
  UploadPlan: () => require('../screens/plans/UploadPlanScreen').UploadPlanScreen,
  Record: () => require('../screens/record/RecordScreen').RecordScreen,
  NewRecord: () => require('../screens/record/NewRecordScreen').NewRecordScreen,
  MyDrafts: () => require('../screens/record/MyDraftsScreen').MyDraftsScreen,
  Reports: () => require('../screens/reports/ReportsScreen').ReportsScreen,
  Review: () => require('../screens/review/ReviewScreen').ReviewScreen,
  Site: () => require('../screens/sites/SiteScreen').SiteScreen,
  Storage: () => require('../screens/storage/StorageScreen').StorageScreen,
  Sync: () => require('../screens/sync/SyncScreen').SyncScreen,
  Systems: () => require('../screens/systems/SystemsScreen').SystemsScreen,
  Workflows: () => require('../screens/workflows/WorkflowsScreen').WorkflowsScreen,
  WorkflowBuilder: () =>
    require('../screens/workflows/WorkflowBuilderScreen').WorkflowBuilderScreen,
};
