import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { createOrganization, createPerson, type Person } from '@/dev/accounts';
import { createApiClient } from '@/dev/apiClient';
import type { CreateMemberInput } from '@/services/api';

import { API_URL } from './environment';

export { expect };

type Role = CreateMemberInput['roles'][number];

/** A new organization with one area, "Tunnels", and one admin. */
export interface Nursery {
  admin: Person;
  areaId: string;
  createMember: (role: Role, displayName: string, overrides?: Partial<CreateMemberInput>) => Promise<Person>;
}

export function createUsername(): string {
  return `user-${crypto.randomUUID().slice(0, 13)}`;
}

/** Returns the admin of a new organization that has no data. It is 60 days old, so that tests can record history. */
export function createEmptyOrganization(name = 'Test nursery'): Promise<Person> {
  const createdAt = new Date(Date.now() - 60 * 24 * 3_600_000).toISOString();
  return createOrganization(createApiClient(API_URL).at(createdAt), name, 'Anna Brouwer', createUsername());
}

export async function createNursery(): Promise<Nursery> {
  const admin = await createEmptyOrganization();
  const area = await admin.call('createArea', { createAreaInput: { clientId: crypto.randomUUID(), name: 'Tunnels' } });
  return {
    admin,
    areaId: area.id,
    createMember: (role, displayName, overrides) =>
      createPerson(admin, createUsername(), {
        displayName,
        roles: [role],
        areaIds: [area.id],
        startDate: '2026-01-01',
        contractMin: 2400,
        ...overrides,
      }),
  };
}

interface Fixtures {
  nursery: Nursery;
  /** Opens the app on a phone of its own, signed in when a person is given. */
  openApp: (person?: { token: string }) => Promise<Page>;
}

// Chromium itself logs each refused or blocked request, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend<Fixtures>({
  nursery: async ({}, use) => use(await createNursery()),
  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];
    await use(async (person) => {
      const localStorage = person ? [{ name: 'dev:token', value: person.token }] : [];
      const origin = base.info().project.use.baseURL ?? '';
      const context = await browser.newContext({ storageState: { cookies: [], origins: [{ origin, localStorage }] } });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) consoleErrors.push(message.text());
      });
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors, 'browser console errors').toEqual([]);
  },
});
