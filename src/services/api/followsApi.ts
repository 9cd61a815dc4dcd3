import { z } from 'zod';
import type { ApiClient } from './apiClient';
import type { FollowRegistration, FollowRegistrationResult, FollowStatus, FollowStatusRequest } from './generated';
import { zFollowRegistrationResult, zFollowStatusResult } from './generated/zod.gen';

export function putFollows(api: ApiClient, registration: FollowRegistration): Promise<FollowRegistrationResult> {
  return api.request(zFollowRegistrationResult, { method: 'PUT', url: '/follows', data: registration });
}

export async function deleteFollow(api: ApiClient, followId: string, token: string): Promise<void> {
  await api.request(z.unknown(), { method: 'DELETE', url: `/follows/${followId}`, headers: { 'X-Push-Token': token } });
}

export async function fetchFollowStatuses(api: ApiClient, request: FollowStatusRequest): Promise<FollowStatus[]> {
  const { follows } = await api.request(zFollowStatusResult, { method: 'POST', url: '/follows/status', data: request });
  return follows;
}
