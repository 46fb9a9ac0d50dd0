import { startTestStack } from '../../dev/stack/startTestStack';

export default async function setUpStack() {
  const stack = await startTestStack(process.env.DEPLOYMENT_DIRECTORY);
  process.env.DEV_SETTINGS = JSON.stringify(stack.settings);
  return stack.stop;
}
