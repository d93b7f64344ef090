import type { CreateMemberInput, Invitation, SessionToken } from '@/services/api';

import { createApiClient, type ApiClient } from './apiClient';

export const TEST_PASSWORD = 'growbench-demo';
export const TIME_ZONE = 'Europe/Amsterdam';

/** A signed-in member. */
export interface Person extends ApiClient {
  token: string;
  username: string;
  memberId: string;
  orgId: string;
  displayName: string;
}

async function describePerson(apiUrl: string, token: string): Promise<Person> {
  const client = createApiClient(apiUrl, token);
  const { account, member } = await client.call('getProfile', undefined);
  return {
    ...client,
    token,
    username: account.username,
    memberId: member.id,
    orgId: member.orgId,
    displayName: member.displayName,
  };
}

async function redeemInvitation(client: ApiClient, { code }: Invitation, username: string): Promise<Person> {
  const { token } = await client.call('createAccount', {
    createAccountInput: { code, username, password: TEST_PASSWORD },
  });
  return describePerson(client.apiUrl, token);
}

/** Does what `growbench create-organization` does, and returns the first admin. */
export async function createOrganization(
  client: ApiClient,
  name: string,
  adminName: string,
  username: string,
): Promise<Person> {
  const input = { name, adminName, timeZone: TIME_ZONE, language: 'en' };
  const { data } = await client.httpClient.post<Invitation>('/dev/organizations', input);
  return redeemInvitation(client, data, username);
}

export async function createPerson(
  admin: ApiClient,
  username: string,
  member: Omit<CreateMemberInput, 'clientId'>,
): Promise<Person> {
  const { id } = await admin.call('createMember', { createMemberInput: { ...member, clientId: crypto.randomUUID() } });
  return redeemInvitation(admin, await admin.call('inviteMember', { memberId: id, invitationInput: {} }), username);
}

/** Returns a token that has yet to select an organization, or "" when the account does not exist. */
export async function createSessionToken(apiUrl: string, username: string): Promise<string> {
  return (await createApiClient(apiUrl).httpClient.post<SessionToken>(`/dev/sessions/${username}`)).data.token;
}

/** Signs an existing account in to its first organization. */
export async function signInAs(apiUrl: string, username: string): Promise<Person | undefined> {
  const client = createApiClient(apiUrl, await createSessionToken(apiUrl, username));
  const orgId = client.token && (await client.call('listMemberships', undefined)).memberships[0]?.orgId;
  if (!orgId) return undefined;
  return describePerson(apiUrl, (await client.call('selectOrganization', { organizationSelection: { orgId } })).token);
}
