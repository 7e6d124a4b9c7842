import { onlineManager } from '@tanstack/react-query';

import { getMe, type Organization, type User } from '../app/api/generated';
import { client } from '../app/api/generated/client.gen';
import { SESSION_TOKEN_KEY } from '../app/store/sessionStore';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { FakeApi } from './FakeApi';
import { buildOrganization, buildToken, buildUser } from './fixtures/account';

export const TEST_API_URL = 'https://lintel.test';

export interface Phone {
  api: FakeApi;
  services: FakeServices;
}

export interface PhoneOptions extends Partial<Phone> {
  /** Overrides for the signed-in user. Null stores no session token. */
  user?: Partial<User> | null;
  organization?: Partial<Organization>;
}

/** Signs `user` in and routes requests to `api`, which is unreachable while `services` is offline. */
export async function preparePhone({
  api = new FakeApi(),
  services = createFakeServices(),
  user: userOverrides = {},
  organization,
}: PhoneOptions): Promise<Phone> {
  const user = buildUser(userOverrides ?? {});
  if (userOverrides) services.secureStorage.items.set(SESSION_TOKEN_KEY, buildToken(user.id));

  api.setDefaultResponse(getMe, () => ({
    user,
    organization: buildOrganization(organization),
    serverTime: new Date().toISOString(),
  }));
  client.setConfig({ adapter: api.adapter });

  const isOnline = await services.network.isOnline();
  // onlineManager is a module singleton, so it still holds the previous test's state.
  onlineManager.setOnline(isOnline);
  api.isReachable &&= isOnline;
  services.network.onChange((isNowOnline) => {
    api.isReachable = isNowOnline;
  });

  return { api, services };
}
