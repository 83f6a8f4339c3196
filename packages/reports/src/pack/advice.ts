export const STANDING_OF_PACK =
  'This pack records the fire stopping work that it lists. It is only part of the fire safety ' +
  'information that Regulation 38 of the Building Regulations calls for, and it says nothing of ' +
  'any part of the building that it does not list.';

export const NO_SITE_DOCUMENTS =
  'No credentials or other documents were attached to this site. Ask the contractor for them.';

export const MAINTENANCE_ADVICE = [
  'Do not cut, drill, paint over or pass anything through a seal. Its label gives its number in this pack.',
  'Have new or altered services resealed by a competent installer, to a tested detail, and recorded under the same number.',
  'Inspect seals at least once a year, and after any building work, leak or fire near them.',
  'Check fire doors and dampers as often as the building’s fire risk assessment and the law require.',
  'Put each open defect right by its due date, and keep the evidence with this pack.',
  'Where a maker’s instructions for a tested system differ from this advice, follow the maker.',
];
