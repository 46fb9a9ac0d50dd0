import { startTestStack } from '../../dev/stack/startTestStack';

export default async function setUpStack() {
  const stack = await startTestStack();
  return stack.stop;
}
