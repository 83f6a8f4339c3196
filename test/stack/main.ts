import { testStack, urlOf } from '../../dev/stack/address';
import { stopOnInterrupt } from '../../dev/stack/interrupt';
import { startStack } from '../../dev/stack/stack';
import { exitWith } from '../../scripts/tools';

async function main() {
  const stop = await startStack(testStack);
  console.log(`Tests use this stack when run with RUNNING_TEST_APP=${urlOf(testStack, 'app')}`);
  await stopOnInterrupt(stop);
}

main().catch(exitWith);
