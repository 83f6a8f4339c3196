import { publishForm } from './publishForm';
import { retireForm } from './retireForm';
import { saveList } from './saveList';

export const formCommands = {
  'form.publish': publishForm,
  'form.retire': retireForm,
  'list.save': saveList,
};
