import type { Plan } from '@entitybook/core/account';
import type { Generated, Kysely, Selectable } from 'kysely';

// Moments are ISO 8601 text and flags are 0 or 1, which both databases store and compare alike.

interface Profiles {
  id: string;
  email: string;
  password_hash: string | null;
  plan: Generated<Plan>;
  revision: Generated<number>;
  ai_consent_at: string | null;
  ai_consent_revoked: Generated<0 | 1>;
  wrapped_vault_key: string | null;
  key_salt: string | null;
  key_iterations: number | null;
  key_verifier_hash: string | null;
  created_at: string;
  deleted_at: string | null;
}

export type SignInMethod = 'password' | 'mail';

interface Sessions {
  id: string;
  owner_id: string;
  method: SignInMethod;
  signed_in_at: string;
}

/** One access token and the refresh token issued with it. */
interface Tokens {
  access_hash: string;
  refresh_hash: string;
  /** Of the refresh token that was exchanged for these; empty at sign-in. */
  parent_hash: string;
  session_id: string;
  issued_at: string;
}

interface SignInLinks {
  email: string;
  token_hash: string;
  code_hash: string;
  tries: number;
  expires_at: string;
}

interface RateLimits {
  key: string;
  count: number;
  resets_at: string;
}

/** A blob that no document stands for. */
interface Uploads {
  owner_id: string;
  id: string;
  storage_path: string;
  size_bytes: number;
  created_at: string;
  stored_at: string | null;
}

interface History {
  owner_id: string;
  entity_id: string;
  position: number;
  data: string;
}

interface Tables {
  profiles: Profiles;
  sessions: Sessions;
  tokens: Tokens;
  sign_in_links: SignInLinks;
  rate_limits: RateLimits;
  uploads: Uploads;
  history: History;
}

/** The database or a transaction on it. Record tables are reached through `records/`. */
export type Database = Kysely<Tables>;
export type ProfileRow = Selectable<Profiles>;
