import { finishInspection } from './finish';
import { giveResult, undoResult } from './giveResult';
import { addItems, dropItems, startInspection } from './listing';
import { noteResult } from './noteResult';
import {
  cancelInspection,
  editInspection,
  reinstateInspection,
  scheduleInspection,
} from './scheduling';

export const inspectionCommands = {
  'inspection.schedule': scheduleInspection,
  'inspection.edit': editInspection,
  'inspection.cancel': cancelInspection,
  'inspection.reinstate': reinstateInspection,
  'inspection.start': startInspection,
  'inspection.add': addItems,
  'inspection.drop': dropItems,
  'inspection.finish': finishInspection,
  'result.give': giveResult,
  'result.undo': undoResult,
  'result.note': noteResult,
};
