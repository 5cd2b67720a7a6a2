import type { Database } from '../database/schema.ts';
import type { AppStoreRenewalInfo, AppStoreTransaction } from './appStoreVerifier.ts';

export interface RecordedTransaction {
  /** The user who owns the subscription, if any. */
  ownerId: string | null;
  /** False if the transaction ID was already stored. */
  isNew: boolean;
}

/**
 * Stores a verified transaction. A subscription without an owner is assigned to the user named by
 * appAccountToken or, if there is no such user, to claimantId.
 */
export function recordTransaction(
  database: Database,
  transaction: AppStoreTransaction,
  claimantId: string | null,
): Promise<RecordedTransaction> {
  return database.transaction().execute(async (databaseTransaction) => {
    const buyerId = await findBuyerId(databaseTransaction, transaction);
    // This upsert locks the row, which serializes all writes for one subscription.
    const subscription = await databaseTransaction
      .insertInto('subscriptions')
      .values({
        original_transaction_id: transaction.originalTransactionId,
        user_id: buyerId ?? claimantId,
      })
      .onConflict((conflict) =>
        conflict.column('original_transaction_id').doUpdateSet(({ fn }) => ({
          user_id: fn.coalesce('subscriptions.user_id', 'excluded.user_id'),
        })),
      )
      .returning('user_id')
      .executeTakeFirstOrThrow();
    const isNew = await upsertTransaction(databaseTransaction, transaction);
    return { ownerId: subscription.user_id, isNew };
  });
}

async function findBuyerId(
  database: Database,
  { appAccountToken }: AppStoreTransaction,
): Promise<string | null> {
  if (appAccountToken === undefined) return null;
  const buyer = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', appAccountToken)
    .forKeyShare()
    .executeTakeFirst();
  return buyer?.id ?? null;
}

/** The newest signedDate wins, so a replayed JWS cannot undo a refund. Returns true on insert. */
async function upsertTransaction(
  database: Database,
  transaction: AppStoreTransaction,
): Promise<boolean> {
  const storedRow = await database
    .selectFrom('app_store_transactions')
    .select('signed_at')
    .where('transaction_id', '=', transaction.transactionId)
    .executeTakeFirst();
  if (storedRow && storedRow.signed_at >= transaction.signedDate) return false;

  const row = {
    transaction_id: transaction.transactionId,
    original_transaction_id: transaction.originalTransactionId,
    product_id: transaction.productId,
    environment: transaction.environment,
    purchased_at: transaction.purchaseDate,
    expires_at: transaction.expiresDate,
    revoked_at: transaction.revocationDate ?? null,
    signed_at: transaction.signedDate,
  };
  await database
    .insertInto('app_store_transactions')
    .values(row)
    .onConflict((conflict) => conflict.column('transaction_id').doUpdateSet(row))
    .execute();
  return !storedRow;
}

/** The newest signedDate wins, since notifications can arrive out of order. */
export async function recordRenewalInfo(
  database: Database,
  renewalInfo: AppStoreRenewalInfo,
): Promise<void> {
  await database
    .updateTable('subscriptions')
    .set({
      will_renew: renewalInfo.autoRenewStatus === 1,
      grace_period_expires_at: renewalInfo.gracePeriodExpiresDate ?? null,
      renewal_signed_at: renewalInfo.signedDate,
    })
    .where('original_transaction_id', '=', renewalInfo.originalTransactionId)
    .where('renewal_signed_at', '<', renewalInfo.signedDate)
    .execute();
}
