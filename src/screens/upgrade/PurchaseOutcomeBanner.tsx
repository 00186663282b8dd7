import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useStores } from '../../components/StoresContext';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { PurchaseOutcome } from '../../stores/EntitlementStore';
import type { Tone } from '../../theme/tones';

function AnnouncedBanner({ message, tone }: { message: string; tone: Tone }): ReactElement {
  useAnnouncement(message);
  return <Banner message={message} tone={tone} />;
}

/** Shows `outcome`, or else a payment that is still processing. A cancellation shows nothing. */
export const PurchaseOutcomeBanner = observer(function PurchaseOutcomeBanner({
  outcome,
}: {
  outcome: PurchaseOutcome | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { entitlementStore } = useStores();
  switch (outcome) {
    case 'purchased':
      return <AnnouncedBanner tone="success" message={t('purchase.outcomes.purchased')} />;
    case 'refused':
    case 'expired':
    case 'revoked':
    case 'unknownToken':
    case 'storeUnavailable':
    case 'storageFailed':
      return <Banner tone="danger" message={t(`purchase.outcomes.${outcome}`)} />;
    case 'unpaid':
    case 'processing':
    case 'noToken':
    case null:
      return entitlementStore.isPaymentProcessing ? (
        <AnnouncedBanner tone="accent" message={t('purchase.outcomes.processing')} />
      ) : null;
  }
});
