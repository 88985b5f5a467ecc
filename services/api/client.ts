import createClient, { type Client } from "openapi-fetch";
import { z } from "zod/v3";

import type { HttpResponse, Network } from "@/platform/network";
import type { Session } from "@/services/session";
import { tokensSchema } from "@/storage/credentials";
import type { paths } from "@/types/api.generated";

import { createClientError, hasErrorStatus } from "./api-error";
import { assertSuccess, parseBody } from "./response";
import { runWithTimeout } from "./timeout";

const REQUEST_TIMEOUT_MS = 20_000;
/**
 * Upload progress counts the bytes written to the socket, whose buffer can hold a whole photo. No
 * event arrives while that buffer drains, and 300 KB takes 48 s at 50 kbit/s.
 */
const UPLOAD_RESPONSE_TIMEOUT_MS = 60_000;

const uploadedPhotoSchema = z.object({ url: z.string() });

/** Every call rejects with an `ApiError`, so its result never has `error`. */
export type Api = Client<paths>;

/** A user id, or null for the anonymous device. */
export type OwnerId = string | null;

type RequestHeaders = Record<string, string>;
type SendRequest = (headers: RequestHeaders) => Promise<HttpResponse>;

export interface PhotoUpload {
  id: string;
  ownerId: OwnerId;
  fileUri: string;
  onProgress?: (fraction: number) => void;
}

interface ApiClientDependencies {
  network: Network;
  session: Session;
  getNow?: () => number;
  timeoutMs?: number;
}

export function createApiClient({
  network,
  session,
  getNow = Date.now,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ApiClientDependencies) {
  const pendingRefreshes = new Map<string, Promise<void>>();

  async function sendOnce(sendRequest: SendRequest, accessToken?: string) {
    const response = await sendRequest({
      Accept: "application/json",
      deviceId: await session.getDeviceId(),
      deviceTime: new Date(getNow()).toISOString(),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    });
    assertSuccess(response);
    return response;
  }

  function prepareJsonRequest(
    request: { url: string; method: string; body?: string },
    callerSignal?: AbortSignal,
  ): SendRequest {
    return (commonHeaders) => {
      const headers = {
        ...commonHeaders,
        ...(request.body && { "Content-Type": "application/json" }),
      };
      const send = (signal: AbortSignal) => network.send({ ...request, headers, signal });
      return runWithTimeout(send, timeoutMs, callerSignal);
    };
  }

  async function exchangeRefreshToken(refresh: string) {
    const url = `${network.apiUrl}/auth/refresh`;
    const body = JSON.stringify({ refresh });
    try {
      const response = await sendOnce(prepareJsonRequest({ url, method: "POST", body }));
      await session.replaceTokens(refresh, parseBody(response, tokensSchema));
    } catch (error) {
      if (hasErrorStatus(error, 401)) await session.expire(refresh);
      throw error;
    } finally {
      pendingRefreshes.delete(refresh);
    }
  }

  /** Replaces `rejectedAccess` unless that has happened. Concurrent callers share one request. */
  async function refreshTokens(rejectedAccess: string): Promise<void> {
    const credentials = await session.getCredentials();
    if (credentials?.access !== rejectedAccess) return;
    const { refresh } = credentials;
    const pendingRefresh = pendingRefreshes.get(refresh) ?? exchangeRefreshToken(refresh);
    pendingRefreshes.set(refresh, pendingRefresh);
    await pendingRefresh;
  }

  async function getAccessToken(userId: string) {
    const credentials = await session.getCredentials();
    if (credentials?.user.id !== userId) throw createClientError("not_signed_in");
    return credentials.access;
  }

  async function sendAs(ownerId: OwnerId, sendRequest: SendRequest) {
    if (ownerId === null) return sendOnce(sendRequest);

    const accessToken = await getAccessToken(ownerId);
    try {
      return await sendOnce(sendRequest, accessToken);
    } catch (error) {
      if (!hasErrorStatus(error, 401)) throw error;
    }
    await refreshTokens(accessToken);
    return sendOnce(sendRequest, await getAccessToken(ownerId));
  }

  function createApi(getOwnerId: () => Promise<OwnerId>): Api {
    return createClient<paths>({
      baseUrl: network.apiUrl,
      // Not middleware: openapi-fetch rejects expo/fetch's responses in `onResponse`.
      fetch: async (request) => {
        const ownerId = await getOwnerId();
        const { url, method, signal } = request;
        const body = (await request.text()) || undefined;
        const response = await sendAs(ownerId, prepareJsonRequest({ url, method, body }, signal));
        return new Response(response.body || null, { status: response.status });
      },
    });
  }

  return {
    /** Sends as whoever is signed in when the call is made. */
    api: createApi(async () => (await session.getCredentials())?.user.id ?? null),

    /** Sends only as `ownerId`, and rejects with "not_signed_in" when that user is signed out. */
    createApiAs: (ownerId: OwnerId) => createApi(() => Promise.resolve(ownerId)),

    refreshTokens,

    /** Resolves to the photo's URL. The timeout restarts whenever the upload progresses. */
    async uploadPhoto({ id, ownerId, fileUri, onProgress }: PhotoUpload): Promise<string> {
      const response = await sendAs(ownerId, (headers) =>
        runWithTimeout(
          (signal, restartTimer) =>
            network.upload({
              url: `${network.apiUrl}/media`,
              headers,
              fileUri,
              fileFieldName: "photo",
              fields: { id },
              signal,
              onProgress: (fraction) => {
                restartTimer(fraction < 1 ? timeoutMs : UPLOAD_RESPONSE_TIMEOUT_MS);
                onProgress?.(fraction);
              },
            }),
          timeoutMs,
        ),
      );
      return parseBody(response, uploadedPhotoSchema).url;
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
