import { publishWorkflow } from './publishWorkflow';

export const workflowCommands = { 'workflow.publish': publishWorkflow };
