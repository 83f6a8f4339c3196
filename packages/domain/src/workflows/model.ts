import type { Role } from '../access/model';

export interface Stage {
  key: string;
  label: string;
  /** A final stage locks the record, and says what it means. */
  final: 'accepted' | 'void' | null;
  retired: boolean;
}

export interface Transition {
  from: string;
  to: string;
  label: string;
  roles: Role[];
  needsReason: boolean;
}

export interface Workflow {
  id: string;
  name: string;
  version: number;
  /** New records start in the first. */
  stages: Stage[];
  transitions: Transition[];
}
