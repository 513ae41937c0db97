import { api } from '@/infrastructure/api';
import { forgetAccount } from '@/infrastructure/store';

export async function deleteAccount() {
  await api.deleteAccount();
  await forgetAccount();
}
