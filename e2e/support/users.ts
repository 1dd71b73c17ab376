import { randomBytes } from 'node:crypto';

import { callApi } from './api';
import { createFileForm, LOGO_PATH } from './files';
import type { AccountResponse, WorkspaceResponse } from '../../src/types/api';

export interface TestUser {
  id: string;
  email: string;
  displayName: string;
  token: string;
  workspaceId: string;
}

/** Tests share one database and one inbox, so each address has a random suffix. */
export function createEmailAddress(name: string): string {
  const localPart = /[a-z]+/.exec(name.toLowerCase().normalize('NFD').replace(/\p{M}/gu, ''));
  return `${localPart?.[0] ?? 'user'}.${randomBytes(4).toString('hex')}@example.com`;
}

/** Signs `email` in, or up, without a code. */
export async function createSession(email: string): Promise<TestUser> {
  const { token } = await callApi<{ token: string }>({}, 'POST', '/dev/sessions', { email });
  const { id, displayName, workspaces } = await callApi<AccountResponse>(
    { token },
    'GET',
    '/account'
  );
  return { id, email, displayName, token, workspaceId: workspaces[0].id };
}

/** Creates an account on the Discovery plan. */
export async function createUser(displayName: string): Promise<TestUser> {
  const user = await createSession(createEmailAddress(displayName));
  await callApi(user, 'PATCH', '/account', { displayName });
  return { ...user, displayName };
}

/** `manager` must be on a Team plan. The result's `workspaceId` is the team's. */
export async function createMember(manager: TestUser, displayName: string): Promise<TestUser> {
  const user = await createUser(displayName);
  await callApi(manager, 'POST', '/invitations', { email: user.email });
  const { invitations } = await callApi<AccountResponse>(user, 'GET', '/account');
  await callApi(user, 'POST', `/invitations/${invitations[0].id}/accept`);
  return { ...user, workspaceId: manager.workspaceId };
}

/** `usedCreditCount` also consumes the held credits, so `{ usedCreditCount: 0 }` leaves none. */
export function setPlan(user: TestUser, plan: { productId?: string; usedCreditCount?: number }) {
  return callApi(user, 'PUT', `/dev/workspaces/${user.workspaceId}/plan`, plan);
}

export function endPeriod(user: TestUser, action: 'renew' | 'expire') {
  return callApi(user, 'POST', `/dev/workspaces/${user.workspaceId}/period`, { action });
}

export function updateWorkspace(
  user: TestUser,
  update: Partial<Pick<WorkspaceResponse, 'name' | 'address' | 'extraAddresses'>>
) {
  return callApi(user, 'PATCH', '/workspace', update);
}

export function uploadLogo(user: TestUser) {
  return callApi(user, 'PUT', '/workspace/logo', createFileForm(LOGO_PATH));
}
