import { changeForm } from './changeForm';
import { createRecord } from './createRecord';
import { deleteRecord } from './deleteRecord';
import { editRecord } from './editRecord';
import { followUpRecord } from './followUpRecord';
import { restoreRecord } from './restoreRecord';
import { stageRecord } from './stageRecord';

export const recordCommands = {
  'record.create': createRecord,
  'record.edit': editRecord,
  'record.followUp': followUpRecord,
  'record.changeForm': changeForm,
  'record.stage': stageRecord,
  'record.delete': deleteRecord,
  'record.restore': restoreRecord,
};
