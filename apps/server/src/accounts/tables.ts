export interface UserRow {
  id: string;
  apple_subject: string;
  name: string | null;
  email: string | null;
  encrypted_refresh_token: string;
  created_at: number;
}

export interface AccountTables {
  users: UserRow;
  sign_in_nonces: { nonce: string; expires_at: number };
}
