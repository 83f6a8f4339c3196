import { fromByteArray, toByteArray } from 'base64-js';

import type { Bridge } from './jobs';

// Only JSON crosses into a phone's web view, so bytes travel as base64.

export const asText = (bridge: Bridge): Bridge<string> => ({
  ...bridge,
  readPart: async (start, end) => fromByteArray(await bridge.readPart(start, end)),
  keepTile: async (jpeg) => bridge.keepTile(toByteArray(jpeg)),
});

export const asBytes = (bridge: Bridge<string>): Bridge => ({
  ...bridge,
  readPart: async (start, end) => toByteArray(await bridge.readPart(start, end)),
  keepTile: async (jpeg) => bridge.keepTile(fromByteArray(jpeg)),
});
