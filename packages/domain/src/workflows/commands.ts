export const workflowCommands = {};
