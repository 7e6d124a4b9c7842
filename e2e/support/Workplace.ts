import { randomUUID } from 'node:crypto';

import {
  createGate,
  createSite,
  createUser,
  getMe,
  type Gate,
  type Site,
  type User,
  type UserCreate,
} from '../../app/api/generated';
import { createClient, type Client } from '../../app/api/generated/client';
import type { DevApi } from '../../dev/DevApi';
import { getServerUrls } from './serverUrls';

/** A user, with a client that makes the generated API functions act as them. */
export interface Member extends User {
  client: Client;
}

/** An organization that belongs to one test. The employee reports to the supervisor. */
export interface Workplace {
  site: Site;
  gate: Gate;
  admin: Member;
  supervisor: Member;
  employee: Member;
  guard: Member;
  addMember(fields: Omit<UserCreate, 'id' | 'email'>): Promise<Member>;
}

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function signInMember(devApi: DevApi, email: string): Promise<Member> {
  const auth = await devApi.createSession(email);
  const client = createClient({ baseURL: getServerUrls().apiUrl, auth, throwOnError: true });
  const { data } = await getMe({ client });
  return { ...data.user, client };
}

/** Returns a zone in which it is now between 14:00 and 15:00, so that no test spans midnight. */
export function getAfternoonTimeZone(): string {
  const offsetHours = 14 - new Date().getUTCHours();
  // The sign of an Etc zone is the opposite of its UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** Creates an organization that has only its admin, and returns the admin. */
export async function createOrganization(devApi: DevApi): Promise<Member> {
  const adminEmail = createUniqueEmail();
  await devApi.createOrganization({
    organizationName: 'Harbor Foods',
    timezone: getAfternoonTimeZone(),
    adminName: 'Grace Adeyemi',
    adminEmail,
  });
  return signInMember(devApi, adminEmail);
}

export async function createWorkplace(devApi: DevApi): Promise<Workplace> {
  const admin = await createOrganization(devApi);
  const { client } = admin;

  const addMember: Workplace['addMember'] = async (fields) => {
    const email = createUniqueEmail();
    await createUser({ client, body: { id: randomUUID(), email, ...fields } });
    return signInMember(devApi, email);
  };

  const { data: site } = await createSite({
    client,
    body: { id: randomUUID(), name: 'Harbor Depot', lat: 53.5413, lng: 9.9841, radiusM: 150 },
  });
  const { data: gate } = await createGate({
    client,
    body: {
      id: randomUUID(),
      siteId: site.id,
      name: 'Main gate',
      nfcTagId: '04A1B2C3D4E580',
      beaconUuid: randomUUID(),
      beaconMajor: 1,
      beaconMinor: 1,
    },
  });
  const supervisor = await addMember({ fullName: 'Sam Ortega', roles: ['supervisor'] });
  const reportingHeadId = supervisor.id;
  const employee = await addMember({
    fullName: 'Elif Demir',
    roles: ['employee'],
    reportingHeadId,
  });
  const guard = await addMember({ fullName: 'Gus Novak', roles: ['guard'], siteIds: [site.id] });

  return { site, gate, admin, supervisor, employee, guard, addMember };
}
