import {
  accountSchema,
  linkPreviewSchema,
  pullResponseSchema,
  pushResponseSchema,
  redeemedSchema,
  signedInSchema,
  subscriptionSchema,
  unlinkedSchema,
  type Account,
  type BillingPlan,
  type Credentials,
  type LinkPreview,
  type PasswordChange,
  type PullResponse,
  type PushResponse,
  type RedeemRequest,
  type Redeemed,
  type ResetConfirmation,
  type SignedIn,
  type Subscription,
  type SubscriptionChange,
  type SyncRecord,
  type Tokens,
  type Unlinked,
} from '@smidgen/core';
import { z } from 'zod';
import { createSend, type ApiRequest, type Fetch } from './api-request';
import { createApiSession, type ApiSession } from './api-session';
import type { TokenStore } from './tokens';

/** A call that fails rejects with an `ApiError`. */
export interface ApiClient {
  signUp: (credentials: Credentials) => Promise<SignedIn>;
  signIn: (credentials: Credentials) => Promise<SignedIn>;
  requestPasswordReset: (email: string) => Promise<void>;
  confirmPasswordReset: (confirmation: ResetConfirmation) => Promise<void>;
  /** Stores the tokens of a new sign-in, and ends the one before it. */
  startSession: (tokens: Tokens) => Promise<void>;
  /** Forgets the tokens, and tells the server if it can be reached. */
  endSession: () => Promise<void>;
  /** The routes of whoever is signed in now. They stop working when that sign-in ends. */
  account: () => AccountApi;
}

export interface AccountApi {
  acceptDisclaimer: () => Promise<Account>;
  changePassword: (change: PasswordChange) => Promise<void>;
  deleteAccount: (password: string) => Promise<void>;
  getSubscription: () => Promise<Subscription>;
  startTrial: (plan: BillingPlan) => Promise<Subscription>;
  manageSubscription: (change: SubscriptionChange) => Promise<Subscription>;
  restoreSubscription: () => Promise<Subscription>;
  pull: (cursor: string | null, timeZone: string) => Promise<PullResponse>;
  push: (records: SyncRecord[]) => Promise<PushResponse>;
  deletePatient: (patientId: string) => Promise<void>;
  unlink: (patientId: string, linkId: string) => Promise<Unlinked>;
  previewLinkCode: (code: string) => Promise<LinkPreview>;
  redeemLinkCode: (request: RedeemRequest) => Promise<Redeemed>;
}

interface ApiClientOptions {
  baseUrl: string;
  fetch: Fetch;
  tokens: TokenStore;
}

const noAnswer = z.void();

export function createApiClient({ baseUrl, fetch, tokens }: ApiClientOptions): ApiClient {
  const send = createSend(baseUrl, fetch);
  let session = createApiSession(send, tokens);

  return {
    signUp: (credentials) => send(post('/auth/sign-up', signedInSchema, credentials)),
    signIn: (credentials) => send(post('/auth/sign-in', signedInSchema, credentials)),
    requestPasswordReset: (email) => send(post('/auth/reset-request', noAnswer, { email })),
    confirmPasswordReset: (reset) => send(post('/auth/reset-confirm', noAnswer, reset)),

    async startSession({ accessToken, refreshToken }) {
      await session.end();
      await tokens.write({ accessToken, refreshToken });
      session = createApiSession(send, tokens);
    },

    async endSession() {
      await session.end();
      const last = await tokens.read().catch(() => null);
      await tokens.clear();
      if (!last) return;
      // Signing out works offline: a token that the server is not told about just expires.
      send(post('/auth/sign-out', noAnswer, { refreshToken: last.refreshToken })).catch(() => null);
    },

    account: () => accountRoutes(session),
  };
}

function accountRoutes({ send }: ApiSession): AccountApi {
  return {
    acceptDisclaimer: () => send(post('/account/accept-disclaimer', accountSchema)),
    changePassword: (change) => send(post('/account/change-password', noAnswer, change)),
    deleteAccount: (password) => send(remove('/account', { password })),

    getSubscription: () => send(get('/subscription', subscriptionSchema)),
    startTrial: (plan) => send(post('/subscription/trial', subscriptionSchema, { plan })),
    manageSubscription: (change) => send(post('/subscription/manage', subscriptionSchema, change)),
    restoreSubscription: () => send(post('/subscription/restore', subscriptionSchema)),

    pull(cursor, timeZone) {
      const query = new URLSearchParams({ timeZone });
      if (cursor !== null) query.set('since', cursor);
      return send(get(`/sync?${query.toString()}`, pullResponseSchema));
    },
    push: (records) => send(post('/sync', pushResponseSchema, { records })),

    deletePatient: (patientId) => send(remove(`/patients/${patientId}`)),
    unlink: (patientId, linkId) =>
      send(post(`/patients/${patientId}/unlink`, unlinkedSchema, { linkId })),
    previewLinkCode: (code) => send(post('/link-codes/preview', linkPreviewSchema, { code })),
    redeemLinkCode: (request) => send(post('/link-codes/redeem', redeemedSchema, request)),
  };
}

function get<Answer>(path: string, answer: z.ZodType<Answer>): ApiRequest<Answer> {
  return { method: 'GET', path, answer };
}

function post<Answer>(path: string, answer: z.ZodType<Answer>, body?: object): ApiRequest<Answer> {
  return { method: 'POST', path, body, answer };
}

function remove(path: string, body?: object): ApiRequest<void> {
  return { method: 'DELETE', path, body, answer: noAnswer };
}
