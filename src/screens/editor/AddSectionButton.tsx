import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { useStores } from '../../components/StoresContext';
import { TIER_LIMITS } from '../../domain/entitlement/tierRules';
import { useAppNavigation } from '../../navigation/routes';
import type { TalkEditorStore } from '../../stores/editor/TalkEditorStore';

const SectionLimitNote = observer(function SectionLimitNote(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tier } = useStores().entitlementStore;
  const limit = TIER_LIMITS[tier].maxSectionCount;
  if (tier === 'pro') return <Footnote>{t('editor.section.limit.pro', { limit })}</Footnote>;
  return (
    <Banner
      tone="neutral"
      message={t('editor.section.limit.free', { limit, proLimit: TIER_LIMITS.pro.maxSectionCount })}
      action={{
        label: t('editor.seePro'),
        onPress: () => navigation.navigate('Upgrade', { reason: 'sectionLimit' }),
      }}
    />
  );
});

export const AddSectionButton = observer(function AddSectionButton({
  store,
}: {
  store: TalkEditorStore;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button
        variant="secondary"
        Icon={Plus}
        label={t('editor.section.add')}
        isDisabled={!store.canAddSection}
        onPress={() =>
          store.addSection((position) => t('editor.section.defaultName', { position }))
        }
      />
      {!store.canAddSection && <SectionLimitNote />}
    </>
  );
});
