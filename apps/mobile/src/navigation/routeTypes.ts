import type { Permission } from '@emberseal/domain/access/permissions';

export type RouteDefinition<Params = object> = Readonly<{
  /** Params that the path does not name go in the query string. */
  path: string;
  /** How to read the params that are not text back from a URL. */
  parse?: { [Name in keyof Params]?: (text: string) => Params[Name] };
  /** Judged on role alone. Screens judge the level on their site. */
  allow?: Permission;
  signedOut?: boolean;
}>;

export type Routes<Params> = { [Name in keyof Params]: RouteDefinition<NonNullable<Params[Name]>> };

export const flag = (text: string) => text === 'true';

export const staff: Permission = ({ role }) => role !== 'viewer';
