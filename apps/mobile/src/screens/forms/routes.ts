import { admins } from '@emberseal/domain/access/permissions';

import type { Routes } from '../../navigation/routeTypes';

export type FormsParams = {
  Forms: undefined;
  FormBuilder: { formId: string };
  Lists: undefined;
};

export const formsRoutes: Routes<FormsParams> = {
  Forms: { path: 'forms', allow: admins, screen: () => require('./FormsScreen').FormsScreen },
  FormBuilder: {
    path: 'forms/:formId',
    allow: admins,
    screen: () => require('./FormBuilderScreen').FormBuilderScreen,
  },
  Lists: { path: 'lists', allow: admins, screen: () => require('./ListsScreen').ListsScreen },
};
