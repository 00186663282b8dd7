/** The version of a migration is its index plus one. Append only; never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE purchases (
    token_hash bytea PRIMARY KEY,
    product_id text NOT NULL,
    checkout_id text NOT NULL UNIQUE,
    state text NOT NULL
      CHECK (state IN ('unpaid', 'processing', 'purchased', 'refused', 'expired', 'revoked')),
    state_version integer NOT NULL DEFAULT 0,
    reserved_version integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now()
  )`,
];
