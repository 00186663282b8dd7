import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useStores } from '../../components/StoresContext';
import { TIER_LIMITS } from '../../domain/entitlement/tierRules';
import { useAppNavigation } from '../../navigation/routes';
import { useTierGate } from '../../navigation/useTierGate';
import type { EditedTalk } from '../../stores/editor/EditedTalk';

/** Says why the talk is read-only, and offers the action that makes it editable. */
export const ReadOnlyBanner = observer(function ReadOnlyBanner({
  editedTalk: { talk },
}: {
  editedTalk: EditedTalk;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { ensureTalkQuota } = useTierGate();
  const { entitlementStore, talkStore } = useStores();
  const { tier } = entitlementStore;

  function unarchiveTalk(): void {
    if (ensureTalkQuota()) talkStore.setArchived(talk.id, false);
  }

  if (talk.isArchived) {
    return (
      <Banner
        tone="accent"
        message={t('editor.readOnly.archived')}
        action={{ label: t('home.talkMenu.unarchive'), onPress: unarchiveTalk }}
      />
    );
  }
  const upgradeAction = {
    label: t('editor.seePro'),
    onPress: () => navigation.navigate('Upgrade', { reason: 'talkLimit' }),
  };
  return (
    <Banner
      tone="accent"
      message={t('editor.readOnly.overQuota', { limit: TIER_LIMITS[tier].maxTalkCount })}
      action={tier === 'free' ? upgradeAction : undefined}
    />
  );
});
