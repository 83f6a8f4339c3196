import { ROLE_NAMES, ROLES, type Level, type Role } from '@emberseal/domain/access/model';
import type { PersonStatus } from '@emberseal/domain/access/people';

import type { BadgeLook } from '../../components/Badge';
import { labelledOptions } from '../../components/options';

export const STATUS_LOOKS: Record<PersonStatus, BadgeLook> = {
  active: { label: 'Active', tone: 'good', icon: 'check' },
  invited: { label: 'Invited', tone: 'waiting', icon: 'email-outline' },
  expired: { label: 'Link expired', tone: 'bad', icon: 'clock-alert-outline' },
  unmailed: { label: 'E-mail not sent', tone: 'bad', icon: 'email-alert-outline' },
  deactivated: { label: 'Deactivated', tone: 'neutral', icon: 'account-off-outline' },
};

export const LEVEL_LOOKS: Record<Level, BadgeLook> = {
  read: { label: 'Read', tone: 'neutral', icon: 'eye-outline' },
  write: { label: 'Write', tone: 'accent', icon: 'pencil-outline' },
};

export const ROLE_DUTIES: Record<Role, string> = {
  admin: 'Manages people, access, forms and workflows, and reaches every site.',
  manager: 'Sets up sites and inspections, approves records and closes issues.',
  inspector: 'An installer or auditor. Records items, inspects and raises issues.',
  viewer: 'A client. Reads records, issues and reports, and changes nothing.',
};

export const ROLE_OPTIONS = labelledOptions(ROLES, ROLE_NAMES);
