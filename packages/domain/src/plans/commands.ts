import { addPlan, replacePlan } from './drawings';
import { editPlan, orderPlans, removePlan } from './planDetails';

export const planCommands = {
  'plan.add': addPlan,
  'plan.replace': replacePlan,
  'plan.edit': editPlan,
  'plan.order': orderPlans,
  'plan.remove': removePlan,
};
