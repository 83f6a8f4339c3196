export const formCommands = {};
