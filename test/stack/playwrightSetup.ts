import { startTestStack } from './testStack';

export default function setUp() {
  return startTestStack();
}
