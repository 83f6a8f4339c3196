import type { Page } from '@playwright/test';

import { routes, type Params, type RouteName } from '../../apps/mobile/src/navigation/routes';
import type { Device } from '../e2e/support/Device';

/** A name presses the control whose own name starts with it. */
export type Step<Scene> =
  string | RegExp | ((page: Page, scene: Scene, device: Device) => Promise<unknown>);

export type Stop<Scene> = Readonly<{
  name: string;
  route: RouteName;
  url: (scene: Scene) => string;
  /** They are taken once for each width, so must bear repeating. */
  steps: readonly Step<Scene>[];
}>;

/** Gives the function that declares stops among the people and rows of one kind of scene. */
export function stopsIn<Scene>() {
  return <Name extends RouteName>(
    name: string,
    route: Name,
    params?: ((scene: Scene) => Params[Name]) | null,
    ...steps: Step<Scene>[]
  ): Stop<Scene> => ({ name, route, steps, url: (scene) => urlOf(route, params?.(scene) ?? {}) });
}

/** A stop that is reached from the one before it, which saves opening the screen again. */
export type NextStop<Scene> = Pick<Stop<Scene>, 'name' | 'steps'> & Partial<Stop<Scene>>;

export const onFrom = <Scene>(name: string, ...steps: Step<Scene>[]): NextStop<Scene> => ({
  name,
  steps,
});

function urlOf(route: RouteName, params: object): string {
  const query = new URLSearchParams(Object.entries(params));
  const path = routes[route].path.replace(/:(\w+)/g, (_, name: string) => {
    const value = query.get(name) ?? '';
    query.delete(name);
    return value;
  });
  return `/${path}?${query}`;
}

/** The sheet on top, or else the page. */
const foreground = (page: Page) =>
  page.locator('body').or(page.getByRole('main')).or(page.getByRole('dialog')).last();

export function control(page: Page, words: string | RegExp) {
  const name = typeof words === 'string' ? new RegExp(`^${words}`) : words;
  const named = (role: 'button' | 'tab' | 'radio' | 'checkbox') =>
    foreground(page).getByRole(role, { name });
  return named('button').or(named('tab')).or(named('radio')).or(named('checkbox')).first();
}

export const type = (label: string, text: string) => (page: Page) =>
  foreground(page).getByLabel(label, { exact: true }).filter({ visible: true }).first().fill(text);

export const see = (text: string | RegExp) => (page: Page) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

/** Closes a menu, which at a desk has no Close button. */
export const escape = (page: Page) => page.keyboard.press('Escape');

export const loseSignal: Step<unknown> = (_page, _scene, device) => device.goOffline();

export const regainSignal: Step<unknown> = (_page, _scene, device) => device.goOnline();

/** For a control that leads to what a desk shows already. */
export const onPhone = (words: string | RegExp) => async (page: Page) => {
  if (await page.getByRole('navigation').isHidden()) await control(page, words).click();
};
