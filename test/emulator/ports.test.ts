import { emulatedBackend } from '../../dev/seed/emulatedBackend';
import { backendContract } from '../ports/backendContract';
import { serverContract } from '../ports/serverContract';
import { newDevice } from './support/devices';

const backend = emulatedBackend();

describe('the backend on the emulators', () => backendContract(backend));
describe('the server on the emulators', () => serverContract(backend, newDevice));
