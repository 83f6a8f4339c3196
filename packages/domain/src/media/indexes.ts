export const mediaIndexes = {};
