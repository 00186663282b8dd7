import { useState } from 'react';
import { useStores } from '../../components/StoresContext';
import type { Tier } from '../../domain/entitlement/tierRules';
import type { PurchaseOutcome } from '../../stores/EntitlementStore';

export type PurchaseActions = {
  /** The outcome of the last action, until the next action or a change of tier. */
  outcome: PurchaseOutcome | null;
  isCodeFormOpen: boolean;
  buyPro: () => Promise<void>;
  /** Verifies the stored token, and opens the restore code form if that does not give Pro. */
  restorePurchase: () => Promise<void>;
  closeCodeForm: () => void;
};

/** The calling component must be an `observer`. */
export function usePurchaseActions(): PurchaseActions {
  const { entitlementStore } = useStores();
  const [result, setResult] = useState<{ outcome: PurchaseOutcome; tier: Tier } | null>(null);
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  async function runAction(getOutcome: () => Promise<PurchaseOutcome>): Promise<void> {
    setResult(null);
    const outcome = await getOutcome();
    setResult({ outcome, tier: entitlementStore.tier });
  }

  return {
    outcome: result?.tier === entitlementStore.tier ? result.outcome : null,
    isCodeFormOpen: isCodeRequested && entitlementStore.tier === 'free',
    buyPro: () => runAction(() => entitlementStore.buyPro()),
    restorePurchase: async () => {
      await runAction(() => entitlementStore.restoreFromStoredToken());
      setIsCodeRequested(true);
    },
    closeCodeForm: () => setIsCodeRequested(false),
  };
}
