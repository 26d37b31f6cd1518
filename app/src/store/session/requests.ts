import type {Credentials, Setup} from '@reception/core/api/accounts';
import {createRequest} from 'store/requests';

export const chooseServer = createRequest<{address: string}>(
  'session/chooseServer',
);
export const setUp = createRequest<Setup>('session/setUp');
export const pair = createRequest<string>('session/pair');
export const signIn = createRequest<Credentials>('session/signIn');
export const askForPasswordLink = createRequest<{email: string}>(
  'session/askForPasswordLink',
);
export const setPassword = createRequest<{token: string; password: string}>(
  'session/setPassword',
);
export const signOut = createRequest('session/signOut');
export const leaveKioskMode = createRequest<Credentials>(
  'session/leaveKioskMode',
);
