import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { pickChangedFields } from '../../domain/records/changes';
import type { Account, AccountUpdate } from '../../domain/records/records';

type AuthState = {
  /** The server's account with `pendingAccountFields` applied. `null` while signed out. */
  account: Account | null;
  /** Edits that the server has not received, including a language chosen before sign-in. */
  pendingAccountFields: AccountUpdate;
  /** The token was refused. Local data stays, and sync resumes after the next sign-in. */
  isTokenExpired: boolean;
};

const initialState: AuthState = { account: null, pendingAccountFields: {}, isTokenExpired: false };

export const signedOut = createAction('auth/signedOut');

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn(state, { payload: account }: PayloadAction<Account>) {
      state.account = { ...account, ...state.pendingAccountFields };
      state.isTokenExpired = false;
    },
    tokenExpired(state) {
      state.isTokenExpired = true;
    },
    accountEdited(state, { payload: fields }: PayloadAction<AccountUpdate>) {
      Object.assign(state.pendingAccountFields, fields);
      if (state.account) Object.assign(state.account, fields);
    },
    accountFieldsSent(state, { payload: sentFields }: PayloadAction<AccountUpdate>) {
      state.pendingAccountFields = pickChangedFields(state.pendingAccountFields, sentFields);
    },
    accountReceived(state, { payload: account }: PayloadAction<Account>) {
      if (state.account?.id === account.id) {
        Object.assign(state.account, { ...account, ...state.pendingAccountFields });
      }
    },
  },
});

export const { signedIn, tokenExpired, accountEdited, accountFieldsSent, accountReceived } =
  authSlice.actions;
