import { MINUTE } from '@pressrow/contract/time';
import { describe, expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { requireSuccess } from '../../../test/helpers/http-client';
import { createNewsroom, type Newsroom } from '../../../test/helpers/newsroom';
import { upsertEarnings, type EarningInput } from './earnings.queries';

const PAYEE = {
  name: 'Gazette & Söner',
  country: 'SE',
  email: 'pay@gazette.test',
};

function createEarnings(orgId: string): EarningInput[] {
  return [
    {
      orgId,
      month: '2026-10',
      currency: 'EUR',
      amountMinor: 5000,
      status: 'paid',
    },
    {
      orgId,
      month: '2026-11',
      currency: 'EUR',
      amountMinor: -250,
      status: 'pending',
    },
    {
      orgId,
      month: '2026-12',
      currency: 'EUR',
      amountMinor: 1000,
      status: 'pending',
    },
    {
      orgId,
      month: '2026-12',
      currency: 'JPY',
      amountMinor: 900,
      status: 'pending',
    },
  ];
}

function getEarnings({ owner, orgId }: Newsroom, query = '') {
  return requireSuccess(owner.get(`/orgs/${orgId}/earnings?${query}`));
}

async function createPayoutUrl({ owner, orgId }: Newsroom): Promise<string> {
  return (await requireSuccess(owner.post(`/orgs/${orgId}/payout-link`))).url;
}

function submitForm(url: string, fields = PAYEE) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
}

describe('earnings', () => {
  test('are empty for a new organisation', async ({ newsroom }) => {
    expect(await getEarnings(newsroom)).toEqual({
      partnerStatus: 'none',
      balances: [],
      payee: null,
      items: [],
      next: null,
    });
  });

  test('have one balance for each currency, summed over all pages', async ({
    server,
    newsroom,
  }) => {
    await upsertEarnings(server.db, createEarnings(newsroom.orgId));
    expect((await getEarnings(newsroom, 'limit=1')).balances).toEqual([
      { currency: 'EUR', amountMinor: 750, paidMinor: 5000 },
      { currency: 'JPY', amountMinor: 900, paidMinor: 0 },
    ]);
  });

  test('are paged from the latest month', async ({ server, newsroom }) => {
    await upsertEarnings(server.db, createEarnings(newsroom.orgId));
    const firstPage = await getEarnings(newsroom, 'limit=1');
    const secondPage = await getEarnings(newsroom, `cursor=${firstPage.next}`);
    const amounts = [...firstPage.items, ...secondPage.items].map(
      earning => earning.amountMinor,
    );
    expect(amounts).toEqual([1000, 900, -250, 5000]);
  });

  test.for(['editor', 'moderator'] as const)(
    'are forbidden to the %s role',
    async (role, { newsroom }) => {
      const member = await newsroom.addMember(role);
      expect(
        (await member.get(`/orgs/${newsroom.orgId}/earnings`)).status,
      ).toBe(403);
      expect(
        (await member.post(`/orgs/${newsroom.orgId}/payout-link`)).status,
      ).toBe(403);
    },
  );
});

describe('the payout form', () => {
  test('saves the payee', async ({ newsroom }) => {
    await submitForm(await createPayoutUrl(newsroom));
    expect((await getEarnings(newsroom)).payee).toEqual(PAYEE);
  });

  test('shows an error and keeps the typed values', async ({ newsroom }) => {
    const response = await submitForm(await createPayoutUrl(newsroom), {
      ...PAYEE,
      email: 'pay@',
    });
    const html = await response.text();
    expect(html).toContain('Enter a valid e-mail address');
    expect(html).toContain('value="Gazette &amp; Söner"');
    expect((await getEarnings(newsroom)).payee).toBeNull();
  });

  test('expires after 30 minutes', async ({ server, newsroom }) => {
    const url = await createPayoutUrl(newsroom);
    server.clock.advanceTime(31 * MINUTE);
    const response = await submitForm(url);
    expect(response.status).toBe(403);
    expect(await response.text()).toContain(
      '<h1>This link is no longer valid</h1>',
    );
  });

  test('is signed for one organisation', async ({ server, newsroom }) => {
    const url = new URL(await createPayoutUrl(newsroom));
    url.search = new URL(
      await createPayoutUrl(await createNewsroom(server)),
    ).search;
    expect((await submitForm(url.href)).status).toBe(403);
  });

  test('stops working when its owner is demoted', async ({ newsroom }) => {
    const url = await createPayoutUrl(newsroom);
    const secondOwner = await newsroom.addMember('owner');
    await secondOwner.patch(`/members/${newsroom.owner.memberId}`, {
      role: 'editor',
    });
    expect((await submitForm(url)).status).toBe(403);
  });
});
