import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ProBadge } from '../../components/ProBadge';
import { createSection } from '../../domain/talk/createSection';
import { createTalkContent } from '../../domain/talk/createTalkContent';
import { useAppNavigation } from '../../navigation/routes';
import { useCreateTalk } from '../../navigation/useCreateTalk';
import { useTierGate } from '../../navigation/useTierGate';

const BLANK_TALK_TARGET_SEC = 600;

export const NewTalkButtons = memo(function NewTalkButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const createTalk = useCreateTalk();
  const { ensureFeature, ensureTalkQuota } = useTierGate();

  function createBlankTalk(): void {
    const targetSec = BLANK_TALK_TARGET_SEC;
    const name = t('editor.section.defaultName', { position: 1 });
    const sections = [createSection({ id: 'first', name, plannedSec: targetSec })];
    createTalk(createTalkContent({ title: t('home.untitledTalk'), targetSec, sections }));
  }

  function openOutlineImport(): void {
    if (ensureFeature('outlineImport') && ensureTalkQuota()) navigation.navigate('OutlineImport');
  }

  const isLandscape = width > height;
  const newTalkButton = <Button label={t('home.newTalk')} onPress={createBlankTalk} />;
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('home.fromFormat')}
          onPress={() => navigation.navigate('FormatPicker')}
        />
        <Button
          variant="secondary"
          label={t('common.screenTitles.OutlineImport')}
          accessory={<ProBadge feature="outlineImport" />}
          onPress={openOutlineImport}
        />
        {isLandscape && newTalkButton}
      </ButtonRow>
      {!isLandscape && newTalkButton}
    </>
  );
});
