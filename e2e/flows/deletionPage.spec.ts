import { expect, test } from '../support/fixtures';

test('deletes the account on the web page, and the phone says so', async ({
  browser,
  launchApp,
  page,
}) => {
  const app = await launchApp();
  const confirmationCode = await app.getMailedCode();
  const context = await browser.newContext({ baseURL: page.url() });
  const webPage = await context.newPage();
  await webPage.goto('/api/delete-account');

  await webPage.getByLabel('E-mail').fill(app.email);
  await webPage.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => app.getMailedCode()).not.toBe(confirmationCode);
  await webPage.getByLabel('Deletion code').fill(await app.getMailedCode());
  await webPage.getByRole('button', { name: 'Delete my account' }).click();

  await expect(webPage).toHaveTitle('Your account is deleted');
  await context.close();
  await app.openTab('Saved');
  await app.expectText('Your account is deleted');
});
