/** Calls for signing in, and for one's own account. */
import type { Dispatch } from '@reduxjs/toolkit';

import type { ChangeMe, Me } from '@/lib/api/account';
import type { Replies } from '@/lib/api/replies';
import type { Language } from '@/lib/words/define';

import { accountRead } from '../slices/account';
import type { ApiServices } from './call';
import { api } from './client';

interface Address {
  email: string;
  language: Language;
}

async function rememberAccount(
  _: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Me }> }
): Promise<void> {
  const answer = await queryFulfilled.catch(() => undefined);
  if (answer) dispatch(accountRead(answer.data));
}

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query<Replies['GET /me'], void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
      onQueryStarted: rememberAccount,
    }),
    changeMe: build.mutation<Replies['PATCH /me'], ChangeMe>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: (me, _, { displayName }) => (me && displayName ? ['Posts'] : []),
      onQueryStarted: rememberAccount,
    }),
    requestCode: build.mutation<Replies['POST /auth/request-code'], Address>({
      query: (data) => ({ method: 'POST', url: '/auth/request-code', data, anonymous: true }),
    }),
    verifyCode: build.mutation<Me, Address & { code: string; attempt?: string }>({
      // The token goes straight to the session service, and never through an action.
      async queryFn(data, { extra }, _, call) {
        const answer = await call({ method: 'POST', url: '/auth/verify', data, anonymous: true });
        if (answer.error) return { error: answer.error };
        const { token, user } = answer.data as Replies['POST /auth/verify'];
        await (extra as ApiServices).session.write(token);
        return { data: user };
      },
      onQueryStarted: rememberAccount,
    }),
  }),
});

export const { useMeQuery, useChangeMeMutation, useRequestCodeMutation, useVerifyCodeMutation } =
  accountApi;
