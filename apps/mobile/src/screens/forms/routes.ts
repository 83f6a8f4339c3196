import { admins } from '@emberseal/domain/access/permissions';

import type { Routes } from '../../navigation/routeTypes';

export type FormsParams = {
  Forms: undefined;
  FormBuilder: { formId: string };
  Lists: undefined;
};

export const formsRoutes: Routes<FormsParams> = {
  Forms: { path: 'forms', allow: admins },
  FormBuilder: { path: 'forms/:formId', allow: admins },
  Lists: { path: 'lists', allow: admins },
};
