export const inspectionCommands = {};
