export const inspectionIndexes = {};

export const inspectionTallies = [];
