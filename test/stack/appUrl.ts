import { testStack, urlOf } from '../../dev/stack/address';

export const APP_URL = process.env.RUNNING_TEST_APP || urlOf(testStack, 'app');
