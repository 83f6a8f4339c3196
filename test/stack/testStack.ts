import { testStack } from '../../dev/stack/address';
import { serverEnvironment } from '../../dev/stack/environment';
import type { Stop } from '../../dev/stack/listening';
import { startStack, type StackOptions } from '../../dev/stack/stack';

/** Starts the tests' stack, unless RUNNING_TEST_APP gives the app address of one that is up. */
export async function startTestStack(options?: StackOptions): Promise<Stop> {
  Object.assign(process.env, serverEnvironment(testStack));
  if (process.env.RUNNING_TEST_APP) return async () => {};
  return startStack(testStack, options);
}
