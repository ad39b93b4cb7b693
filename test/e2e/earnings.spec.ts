import type { FrameLocator, Page } from '@playwright/test';
import { upsertEarnings } from '../../server/src/earnings/earnings.queries';
import { setPartnerStatus } from '../../server/src/earnings/partner.queries';
import {
  clickButton,
  clickSheetButton,
  expect,
  expectAccessible,
  flipSwitches,
  test,
} from './fixtures';

async function openEarnings(app: Page) {
  await app.getByText('Settings', { exact: true }).click();
  await app.getByRole('button', { name: 'Earnings' }).click();
}

async function openPayoutForm(app: Page) {
  await openEarnings(app);
  await clickButton(app, 'Set up payouts');
  const form = app.frameLocator('iframe[title="Payout details"]');
  // Unlike `fill`, a click waits until the loading overlay has gone.
  await form.getByLabel('Payee’s name').click();
  return form;
}

async function fillPayee(form: Page | FrameLocator) {
  await form.getByLabel('Payee’s name').fill('Gazette Ltd');
  await form.getByLabel('Country').selectOption('Norway');
  await form.getByLabel('E-mail').fill('pay@gazette.test');
}

test('Earnings shows the partner status, the balances and the monthly rows', async ({
  server,
  newsroom,
  openApp,
}) => {
  const { orgId } = newsroom;
  await setPartnerStatus(server.db, orgId, 'active');
  await upsertEarnings(server.db, [
    {
      orgId,
      month: '2026-12',
      currency: 'EUR',
      amountMinor: 128450,
      status: 'pending',
    },
    {
      orgId,
      month: '2026-11',
      currency: 'EUR',
      amountMinor: 1000,
      status: 'pending',
    },
    {
      orgId,
      month: '2026-10',
      currency: 'JPY',
      amountMinor: 48000,
      status: 'paid',
    },
  ]);
  const app = await openApp(newsroom.owner, { locale: 'en-US' });
  await openEarnings(app);
  await expect(app.getByText('Active partner')).toBeVisible();
  await expect(app.getByText('€1,294.50')).toBeVisible();
  await expect(app.getByRole('article')).toHaveText([
    /December 2026.*Pending.*€1,284\.50/,
    /November 2026/,
    /October 2026.*Paid.*¥48,000$/,
  ]);
  await expectAccessible(app);
});

test('an organisation that is not a partner is led to Support', async ({
  newsroom,
  openApp,
}) => {
  const app = await openApp(newsroom.owner);
  await openEarnings(app);
  await app.getByRole('button', { name: 'Not a partner yet' }).click();
  await expect(app.getByText('How can we help?')).toBeVisible();
});

test('the owner saves payout details in the web view', async ({
  newsroom,
  openApp,
}) => {
  const app = await openApp(newsroom.owner);
  const form = await openPayoutForm(app);
  await fillPayee(form);
  await form.getByRole('button', { name: 'Save details' }).click();
  await expect(form.getByText('Payout details saved')).toBeVisible();
  await clickButton(app, 'Back');
  await expect(app.getByText('Payouts go to Gazette Ltd')).toBeVisible();
});

test('leaving the payout form with unsaved input asks first', async ({
  newsroom,
  openApp,
}) => {
  const app = await openApp(newsroom.owner);
  const form = await openPayoutForm(app);
  await fillPayee(form);
  await clickButton(app, 'Back');
  await clickSheetButton(app, 'Keep editing');
  await expect(form.getByLabel('Payee’s name')).toHaveValue('Gazette Ltd');
});

test('the payout form keeps its input after a failed save', async ({
  newsroom,
  openApp,
}) => {
  const app = await openApp(newsroom.owner);
  const form = await openPayoutForm(app);
  await fillPayee(form);
  await flipSwitches(app, { airplane: true });
  await form.getByRole('button', { name: 'Save details' }).click();
  await expect(app.getByText('You’re offline')).toBeVisible();
  await flipSwitches(app, { airplane: false });
  await expect(form.getByLabel('Payee’s name')).toHaveValue('Gazette Ltd');
});

test('a page that failed to load offline loads when the device reconnects', async ({
  newsroom,
  openApp,
}) => {
  const app = await openApp(newsroom.owner);
  await openEarnings(app);
  await expect(app.getByText('No revenue yet')).toBeVisible();
  await flipSwitches(app, { airplane: true });
  await clickButton(app, 'Set up payouts');
  await expect(app.getByText('You’re offline')).toBeVisible();
  await flipSwitches(app, { airplane: false });
  await expect(app.getByTitle('Payout details')).toBeVisible();
});

test('the payout form works as a top-level page, under its security headers', async ({
  newsroom,
  openBrowser,
}) => {
  const { body: link } = await newsroom.owner.post(
    `/orgs/${newsroom.orgId}/payout-link`,
  );
  const page = await openBrowser();
  await page.goto(link.url);
  await expectAccessible(page);
  await fillPayee(page);
  await clickButton(page, 'Save details');
  await expect(page.getByRole('heading')).toHaveText('Payout details saved');
});
