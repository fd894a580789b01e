import {
  RECORD_FORMAT,
  accountSchema,
  linkPreviewSchema,
  phoneListSchema,
  pullResponseSchema,
  pushResponseSchema,
  redeemedSchema,
  signedInSchema,
  subscriptionSchema,
  unlinkedSchema,
  type Account,
  type BillingPlan,
  type Credentials,
  type EmailChange,
  type EmailConfirmation,
  type FamilyReset,
  type LinkPreview,
  type PasswordChange,
  type PhoneList,
  type PullResponse,
  type PushResponse,
  type RedeemRequest,
  type Redeemed,
  type SignedIn,
  type Subscription,
  type SubscriptionChange,
  type Tokens,
  type Unlinked,
} from '@smidgen/core';
import { z } from 'zod';
import { createSend, withGrowingTimeout, type ApiRequest, type Fetch } from './request';
import { createApiSession, type ApiSession } from './session';
import type { TokenStore } from '../device/tokens';

/** A call that fails rejects with an `ApiError`. */
export interface ApiClient {
  signUp: (credentials: Credentials) => Promise<SignedIn>;
  signIn: (credentials: Credentials) => Promise<SignedIn>;
  requestPasswordReset: (email: string) => Promise<void>;
  confirmPasswordReset: (reset: FamilyReset) => Promise<void>;
  /** Stores the tokens of a new sign-in, and ends the one before it. */
  startSession: (tokens: Tokens) => Promise<void>;
  /** Forgets the tokens, and tells the server if it can be reached. */
  endSession: () => Promise<void>;
  /** The routes of whoever is signed in now. They stop working when that sign-in ends. */
  account: () => AccountApi;
}

export interface AccountApi {
  getAccount: () => Promise<Account>;
  acceptDisclaimer: () => Promise<Account>;
  sendEmailCode: () => Promise<void>;
  requestEmailChange: (change: EmailChange) => Promise<void>;
  confirmEmail: (confirmation: EmailConfirmation) => Promise<Account>;
  changePassword: (change: PasswordChange) => Promise<void>;
  deleteAccount: (password: string) => Promise<void>;
  getSubscription: () => Promise<Subscription>;
  startTrial: (plan: BillingPlan) => Promise<Subscription>;
  manageSubscription: (change: SubscriptionChange) => Promise<Subscription>;
  restoreSubscription: () => Promise<Subscription>;
  listPhones: () => Promise<PhoneList>;
  namePhone: (name: string) => Promise<void>;
  signOutPhone: (phoneId: string) => Promise<void>;
  pull: (request: PullRequest) => Promise<PullResponse>;
  push: (records: unknown[]) => Promise<PushResponse>;
  deletePatient: (patientId: string) => Promise<void>;
  unlink: (patientId: string, linkId: string) => Promise<Unlinked>;
  previewLinkCode: (code: string) => Promise<LinkPreview>;
  redeemLinkCode: (request: RedeemRequest) => Promise<Redeemed>;
}

interface PullRequest {
  cursor: string | null;
  timeZone: string;
  needsUpdate: boolean;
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
  const sendPull = withGrowingTimeout(send);
  const sendPush = withGrowingTimeout(send);

  return {
    getAccount: () => send(get('/account', accountSchema)),
    acceptDisclaimer: () => send(post('/account/accept-disclaimer', accountSchema)),
    sendEmailCode: () => send(post('/account/email-code', noAnswer)),
    requestEmailChange: (change) => send(post('/account/change-email', noAnswer, change)),
    confirmEmail: (confirmation) =>
      send(post('/account/confirm-email', accountSchema, confirmation)),
    changePassword: (change) => send(post('/account/change-password', noAnswer, change)),
    deleteAccount: (password) => send(remove('/account', { password })),

    getSubscription: () => send(get('/subscription', subscriptionSchema)),
    startTrial: (plan) => send(post('/subscription/trial', subscriptionSchema, { plan })),
    manageSubscription: (change) => send(post('/subscription/manage', subscriptionSchema, change)),
    restoreSubscription: () => send(post('/subscription/restore', subscriptionSchema)),

    listPhones: () => send(get('/phones', phoneListSchema)),
    namePhone: (name) => send(post('/phones/name', noAnswer, { name })),
    signOutPhone: (phoneId) => send(remove(`/phones/${phoneId}`)),

    pull({ cursor, timeZone, needsUpdate }) {
      const query = new URLSearchParams({ timeZone });
      if (cursor !== null) query.set('since', cursor);
      if (needsUpdate) query.set('needsUpdate', 'true');
      return sendPull(get(`/sync?${query.toString()}`, pullResponseSchema));
    },
    push: (records) =>
      sendPush(post('/sync', pushResponseSchema, { format: RECORD_FORMAT, records })),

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
