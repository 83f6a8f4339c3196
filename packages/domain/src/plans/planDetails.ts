import { Type } from '@sinclair/typebox';

import { siteManagers } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { changesBetween } from '../history/changesBetween';
import { Id, Name, Shape, ShortText } from '../schema/primitives';
import { schemaProblem } from '../schema/validator';
import { censusOf, countHeld, holdsNothing } from '../sites/census';
import { CENSUS } from '../sites/model';
import { aboutSite } from '../sites/siteIn';
import { aboutPlan, planIn } from './planIn';

export const PlanDetails = Shape({ name: Name, level: ShortText });

export const planProblems = ({ name, level }: { name: string; level: string }) => ({
  name: schemaProblem(PlanDetails, { name, level: '' }),
  level: schemaProblem(PlanDetails, { name: 'Plan', level }),
});

export const editPlan = defineCommand({
  scope: 'site',
  schema: Shape({ planId: Id, ...PlanDetails.properties }),
  allow: siteManagers,
  ...aboutPlan('Plan renamed'),
  apply(docs, { planId, name, level }, { scope }) {
    const plan = planIn(docs, planId);
    const details = { name: name.trim(), level: level.trim() };
    const changes = changesBetween(plan, details);
    if (changes.length === 0) return;
    docs.put('plans', { ...plan, ...details });
    docs.log(['sites', scope], { action: 'plan.edit', title: `Plan ${plan.name} edited`, changes });
  },
});

export const orderPlans = defineCommand({
  scope: 'site',
  schema: Shape({ planIds: Type.Array(Id, { maxItems: 400, uniqueItems: true }) }),
  allow: siteManagers,
  ...aboutSite('Plans put in order'),
  reads: ({ planIds }) => planIds.map((id) => ['plans', id]),
  apply(docs, { planIds }) {
    planIds.forEach((id, order) => {
      const plan = planIn(docs, id);
      if (plan.order !== order) docs.put('plans', { ...plan, order });
    });
  },
});

export const removePlan = defineCommand({
  scope: 'site',
  schema: Shape({ planId: Id }),
  allow: siteManagers,
  ...aboutPlan('Plan removed'),
  reads: () => [CENSUS],
  apply(docs, { planId }, { scope }) {
    const plan = planIn(docs, planId);
    if (plan.removed) return;
    if (!holdsNothing(censusOf(docs), planId)) {
      refuse(`${plan.name} still has pins, so it cannot be removed.`);
    }
    docs.put('plans', { ...plan, removed: true });
    countHeld(docs, 'buildings', plan.buildingId, -1);
    docs.log(['sites', scope], { action: 'plan.remove', title: `Plan ${plan.name} removed` });
  },
});
