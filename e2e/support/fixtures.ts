import { test as base, expect, type BrowserContext } from '@playwright/test';

import { createOrganization, createStore, createUser, type TestStore, type TestUser } from './accounts';
import { API_URL } from './addresses';

/** Points the static preview at the test server. */
export async function configurePreview(context: BrowserContext) {
  await context.addInitScript((apiUrl) => Object.assign(globalThis, { TILLSIGHT_API_URL: apiUrl }), API_URL);
}

/** Each test gets its own organization, with one store and one reviewer. An uncaught page error fails the test. */
export const test = base.extend<{ store: TestStore; user: TestUser }>({
  context: async ({ context }, use) => {
    const pageErrors: string[] = [];
    context.on('weberror', (webError) => pageErrors.push(String(webError.error())));
    await configurePreview(context);
    await use(context);
    expect(pageErrors).toEqual([]);
  },
  store: async ({}, use) => use(await createStore((await createOrganization()).id)),
  user: async ({ store }, use) => use(await createUser([store])),
});

export { expect };
