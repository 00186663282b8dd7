import type { Pool } from 'pg';
import type { PurchaseState } from '../../../src/domain/entitlement/Purchase';

type PurchaseRecord = { productId: string; checkoutId: string; state: PurchaseState };

export class PurchaseRepository {
  constructor(private readonly pool: Pool) {}

  async insertRecord(tokenHash: Buffer, record: PurchaseRecord): Promise<void> {
    await this.pool.query(
      'INSERT INTO purchases (token_hash, product_id, checkout_id, state) VALUES ($1, $2, $3, $4)',
      [tokenHash, record.productId, record.checkoutId, record.state],
    );
  }

  async findRecord(tokenHash: Buffer): Promise<PurchaseRecord | null> {
    const { rows } = await this.pool.query<PurchaseRecord>(
      `SELECT product_id AS "productId", checkout_id AS "checkoutId", state
       FROM purchases WHERE token_hash = $1`,
      [tokenHash],
    );
    return rows[0] ?? null;
  }

  /** Returns a version above all earlier ones, or `null` if `checkoutId` has no record. */
  async reserveVersion(checkoutId: string): Promise<number | null> {
    const { rows } = await this.pool.query<{ version: number }>(
      `UPDATE purchases SET reserved_version = reserved_version + 1
       WHERE checkout_id = $1 RETURNING reserved_version AS version`,
      [checkoutId],
    );
    return rows[0]?.version ?? null;
  }

  /** Has no effect if the record already holds the state of a later `version`. */
  async updateState(checkoutId: string, state: PurchaseState, version: number): Promise<void> {
    await this.pool.query(
      `UPDATE purchases SET state = $2, state_version = $3
       WHERE checkout_id = $1 AND state_version < $3`,
      [checkoutId, state, version],
    );
  }
}
