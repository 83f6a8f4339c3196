export const ROLES = ['admin', 'manager', 'inspector', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
  admin: 'Admin',
  manager: 'Manager',
  inspector: 'Inspector',
  viewer: 'Viewer',
};

export const LEVELS = ['read', 'write'] as const;
export type Level = (typeof LEVELS)[number];

/** Rows carry the name too, because viewers cannot list the organisation's people. */
export interface Author {
  id: string;
  name: string;
}

/** The server's word on one person. Rules and commands trust this and never the token's claims. */
export interface Access extends Author {
  orgId: string;
  role: Role;
  active: boolean;
  teamIds: string[];
}

/** Writing this row rewrites the person's access document in the same commit. */
export interface User extends Omit<Access, 'orgId'> {
  email: string;
  /** There until they set their first password. */
  invitation?: { expiresAt: number; mailed: boolean };
}

export interface Team {
  id: string;
  name: string;
  /** How many times people have been added to it. */
  intakes?: number;
}
