import { userSchema } from '@candlewright/core/accounts';
import { CallError } from '@candlewright/core/calls';
import { applyReferralReward, applySubscription } from '@candlewright/core/plans';
import { COLLECTIONS } from '@candlewright/core/storage';

import { requireUser } from '../plans';
import { hashDocumentId, type ServerContext, type VerifiedPurchase } from '../platform';

async function verifyPurchase(
  { purchaseVerifier, clock }: ServerContext,
  receipt: string,
): Promise<VerifiedPurchase> {
  if (!purchaseVerifier)
    throw new CallError('unavailable', 'Purchases cannot be confirmed right now.');
  const purchase = await purchaseVerifier.verifyReceipt(receipt);
  if (!purchase) throw new CallError('invalid', 'The store did not confirm this purchase.');
  if (purchase.expiresAt <= clock.now())
    throw new CallError('invalid', 'This subscription has already ended.');
  return purchase;
}

/** Records a verified purchase once, and rewards the referrer at the user's first subscription. */
export async function recordPurchase(
  context: ServerContext,
  userId: string,
  receipt: string,
): Promise<void> {
  const { db, clock } = context;
  await requireUser(context, userId);
  const { transactionId, expiresAt } = await verifyPurchase(context, receipt);
  const users = db.collection(COLLECTIONS.users);
  const purchaseReference = db.collection(COLLECTIONS.purchases).doc(hashDocumentId(transactionId));

  await db.runTransaction(async (transaction) => {
    const [purchaseSnapshot, userSnapshot] = await transaction.getAll(
      purchaseReference,
      users.doc(userId),
    );
    if (purchaseSnapshot.get('userId') === userId) return;
    if (purchaseSnapshot.exists)
      throw new CallError('conflict', 'This purchase was already used for another account.');

    const user = userSchema.parse(userSnapshot.data());
    if (user.referredBy && user.subscriptionEndsAt === undefined) {
      const referrerSnapshot = await transaction.get(users.doc(user.referredBy));
      const referrer = userSchema.optional().parse(referrerSnapshot.data());
      if (referrer)
        transaction.update(referrerSnapshot.ref, applyReferralReward(referrer, clock.now()));
    }
    transaction.create(purchaseReference, { userId });
    transaction.update(userSnapshot.ref, applySubscription(user, expiresAt, clock.now()));
  });
}
