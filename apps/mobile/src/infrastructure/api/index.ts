export { accessToken, apiUrl, renewAccessToken } from './client';
export { ApiError, messageOf } from './errors';
export * as api from './generated/sdk.gen';
export * from './session';
