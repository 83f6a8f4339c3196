import { indexedDBLocalPersistence } from 'firebase/auth';

export const persistence = indexedDBLocalPersistence;
