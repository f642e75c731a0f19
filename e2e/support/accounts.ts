import { randomInt, randomUUID } from 'node:crypto';

import { hashSync } from 'bcryptjs';

import { insertRows } from './database';

const PASSWORD = 'e2e-password';
const MIN_BCRYPT_COST = 4;

export type TestStore = Awaited<ReturnType<typeof createStore>>;
export type TestUser = Awaited<ReturnType<typeof createUser>>;

export async function createOrganization(name = 'Northline Fuel & Market') {
  const organization = { id: randomUUID(), name };
  await insertRows({ organizations: [organization] });
  return organization;
}

export async function createCashier(storeId: string, name: string, posCode = '0417') {
  const cashier = { id: randomUUID(), store_id: storeId, name, pos_code: posCode };
  await insertRows({ cashiers: [cashier] });
  return cashier;
}

/** Creates a store with one register and one cashier. */
export async function createStore(organizationId: string, name = 'Lakeview #114', timezone = 'America/Chicago') {
  const store = { id: randomUUID(), org_id: organizationId, name, timezone };
  const register = { id: randomUUID(), store_id: store.id, label: 'Register 2' };
  await insertRows({ stores: [store], registers: [register] });
  return { ...store, register, cashier: await createCashier(store.id, 'Dana R.') };
}

export async function createUser(stores: TestStore[], displayName = 'Morgan Lee') {
  const user = {
    id: randomUUID(),
    org_id: stores[0].org_id,
    phone: `+1312${randomInt(2_000_000, 9_999_999)}`,
    display_name: displayName,
    role: 'reviewer',
    store_ids: stores.map((store) => store.id),
  };
  await insertRows({ user_profiles: [{ ...user, password_hash: hashSync(PASSWORD, MIN_BCRYPT_COST) }] });
  return { ...user, password: PASSWORD };
}
