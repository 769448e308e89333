import type {Page} from '@playwright/test';
import type {StackParamList} from 'navigation/paramLists';
import type {PermissionName} from 'services/permissions/Permissions';
import type {NetworkMode} from '../../dev/fakes/simulatedNetwork';

export async function signIn(
  page: Page,
  account: {email: string},
): Promise<void> {
  await page.evaluate(email => window.preview.signIn(email), account.email);
}

export async function navigate<Name extends keyof StackParamList>(
  page: Page,
  name: Name,
  params?: StackParamList[Name],
): Promise<void> {
  const route: {name: keyof StackParamList; params: unknown} = {name, params};
  await page.evaluate(
    target => window.preview.navigate(target.name, target.params as never),
    route,
  );
}

export async function openTab(
  page: Page,
  name: 'Library' | 'My Videos' | 'Capture' | 'Reviews' | 'Shots',
): Promise<void> {
  await page.getByRole('tab', {name: new RegExp(`^${name}`)}).click();
}

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', {name, exact: true}).last().click();
}

export async function setNetworkMode(
  page: Page,
  mode: NetworkMode,
): Promise<void> {
  await page.evaluate(
    value => window.preview.platform.networkMode.set(value),
    mode,
  );
}

export async function setDeniedPermissions(
  page: Page,
  names: PermissionName[],
): Promise<void> {
  await page.evaluate(
    value => window.preview.platform.deniedPermissions.set(value),
    names,
  );
}
