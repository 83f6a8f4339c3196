export const issueCommands = {};
