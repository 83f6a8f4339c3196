import { memoryBackend } from '../support/memory/memoryBackend';
import { MemoryServer } from '../support/memory/MemoryServer';
import { backendContract } from './backendContract';
import { serverContract } from './serverContract';

const backend = memoryBackend();

describe('the backend in memory', () => backendContract(backend));
describe('the server in memory', () => serverContract(backend, () => new MemoryServer(backend)));
