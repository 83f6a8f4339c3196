import { finishInspection } from './finish';
import { addItems, dropItems, startInspection } from './listing';
import { giveResult, undoResult } from './results/giveResult';
import { noteResult } from './results/noteResult';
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
