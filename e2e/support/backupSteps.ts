import { expect, type Backend, type Device } from '.';

export const FORESTER = 'forester@example.com';

const RUN_TIMEOUT_MS = 60_000;

/** Goes back until the tab bar shows, without restarting the app. */
export async function returnToTab(app: Device, tab: 'Library' | 'Settings'): Promise<void> {
  await expect(async () => {
    if (await app.button('Back').isVisible()) await app.button('Back').click({ timeout: 1000 });
    await expect(app.page.getByRole('tab').first()).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await app.tab(tab);
}

export async function openBackup(app: Device): Promise<void> {
  await returnToTab(app, 'Settings');
  await app.button('Cloud backup').click();
}

/** From the backup screen. Gives what the mail would have held. */
export async function askForMail(
  app: Device,
  backend: Backend,
  email = FORESTER,
): Promise<Backend['signIns'][number]> {
  await app.field('Email address').fill(email);
  await app.button('Send sign-in link').click();
  await expect(app.field('Code')).toBeVisible();
  return backend.signIns.at(-1)!;
}

export async function signIn(app: Device, backend: Backend, email = FORESTER): Promise<void> {
  await openBackup(app);
  const { code } = await askForMail(app, backend, email);
  await app.field('Code').fill(code);
  await app.button('Sign in').click();
  await expect(app.button('Delete account')).toBeVisible();
}

export async function expectStatus(app: Device, status = 'Everything is backed up'): Promise<void> {
  await expect(app.page.getByRole('heading', { name: status })).toBeVisible({
    timeout: RUN_TIMEOUT_MS,
  });
}

export async function syncNow(app: Device, status?: string): Promise<void> {
  await openBackup(app);
  const feed = app.page.waitForResponse((response) => response.url().includes('/changes'));
  await app.button('Sync now').click();
  await feed;
  await expect(app.button('Sync now')).toBeEnabled();
  await expectStatus(app, status);
}
