import { saveSystem } from './saveSystem';

export const systemCommands = { 'system.save': saveSystem };
