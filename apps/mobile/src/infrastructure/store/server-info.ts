import type { ServerInfo } from '@entitybook/core/auth';
import { api } from '../api';
import { createPreference } from '../storage';

export const serverInfo = createPreference<ServerInfo | null>('server-info', null);

export async function loadServerInfo() {
  const { data } = await api.getServerInfo();
  serverInfo.set(data);
  return data;
}
