import type { Stop } from '../../dev/stack/listening';
import { startTestStack } from './testStack';

declare global {
  var stopTestStack: Stop;
}

export default async function setUp() {
  globalThis.stopTestStack = await startTestStack({ withApp: false });
}
