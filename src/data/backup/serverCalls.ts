import { create, isCancel } from 'axios';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { z } from 'zod';

import { BackupRefusal, problemSchema, refuseRequest } from '@core/backupApi/problems';
import { AppError, CancelledError } from '@core/model/appError';

import { UnreachableError } from './backupErrors';

/** A token is held together with the server that granted it, and goes nowhere else. */
export interface ServerAccess {
  server: string;
  token?: string;
}

export const CALL_TIMEOUT_MS = 60_000;

const client = create({
  // Unlike XMLHttpRequest, fetch can refuse a redirect, in browsers and in Expo alike.
  adapter: 'fetch',
  fetchOptions: { redirect: 'manual' },
  timeout: CALL_TIMEOUT_MS,
  responseType: 'arraybuffer',
  allowAbsoluteUrls: false,
  validateStatus: null,
});

export function bearerHeader({ token }: ServerAccess): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Resolves with a success, or with one of the `tolerated` statuses. */
export async function callServer(
  access: ServerAccess,
  request: AxiosRequestConfig,
  tolerated: number[] = [],
): Promise<AxiosResponse<ArrayBuffer>> {
  const headers = { ...request.headers, ...bearerHeader(access) };
  const response = await client
    .request<ArrayBuffer>({ ...request, baseURL: access.server, headers })
    .catch((error: unknown) => {
      throw isCancel(error) ? new CancelledError() : new UnreachableError();
    });
  const { status, data } = response;
  if (isSuccess(status) || tolerated.includes(status)) return response;
  throw failureOf(status, new TextDecoder().decode(data));
}

export async function askServer<Answer>(
  access: ServerAccess,
  request: AxiosRequestConfig,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  const { status, data } = await callServer(access, request);
  const answer = schema.safeParse(parseJson(new TextDecoder().decode(data)));
  if (!answer.success) throw unexpectedAnswer(status);
  return answer.data;
}

export function isSuccess(status: number): boolean {
  return status >= 200 && status < 300;
}

/** A proxy in front of the server answers with a status alone. */
export function failureOf(status: number, body: string): AppError {
  const problem = problemSchema.safeParse(parseJson(body));
  if (problem.success) return new BackupRefusal(problem.data);
  if (status === 401) return refuseRequest('signedOut');
  if (status === 413) return refuseRequest('tooLarge');
  if (status === 429) return refuseRequest('rateLimited');
  return status >= 500 ? new UnreachableError() : unexpectedAnswer(status);
}

function unexpectedAnswer(status: number): AppError {
  return new AppError('backup:unexpectedAnswer', `Not a backup server's answer (${status})`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
