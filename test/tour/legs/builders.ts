import type { Landmarks } from '../landmarks';
import { onFrom, onPhone, stopsIn, type } from '../stop';

const stop = stopsIn<Landmarks>();

/** Each builder's draft is discarded at the end, so that the next size finds all as it was. */
export const builderStops = [
  stop('forms', 'Forms'),
  onFrom('builder', 'Penetration seal'),
  onFrom('builder-preview', onPhone('Preview')),
  onFrom('builder-field', 'Fields', 'Substrate Select'),
  onFrom('builder-condition-choose', 'Add a condition'),
  onFrom('builder-condition', 'Orientation'),
  onFrom('builder-problems', 'Done', 'Problems'),
  onFrom('builder-no-problems', 'Undo'),
  onFrom('builder-section', 'Fields', 'Location'),
  onFrom('builder-add', 'Done', 'Add field'),
  onFrom('builder-field-new', 'Number', type('Label', 'Height above floor')),
  onFrom('builder-publish', 'Done', 'Publish'),
  onFrom('builder-menu', 'Close', 'More actions'),
  onFrom('builder-versions', 'Versions'),
  onFrom('builder-discard', 'Close', 'More actions', 'Discard draft'),
  onFrom('forms-menu', 'Discard', 'Actions for'),
  onFrom('forms-new', 'Make a copy'),
  stop('builder-missing', 'FormBuilder', () => ({ formId: 'gone' })),
  stop('workflow-missing', 'WorkflowBuilder', () => ({ workflowId: 'gone' })),
  stop('lists', 'Lists'),
  onFrom('list-edit', 'Substrates'),
  stop('workflows', 'Workflows'),
  onFrom('workflow', 'Installation', onPhone('Diagram')),
  onFrom('workflow-stage', 'Stages', 'Recorded'),
  onFrom('workflow-stage-new', 'Done', 'Add stage', type('Stage name', 'Witnessed')),
  onFrom('workflow-transition', 'Between', 'Add transition'),
  onFrom('workflow-publish', 'Close', 'Done', 'Publish'),
  onFrom('workflows-new', 'Close', 'More actions', 'Discard draft', 'Discard', 'New workflow'),
];
