import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RunFilter } from '../domain/results/RunFilter';
import { RUN_MODES } from '../domain/run/Run';
import { SPACING } from '../theme/metrics';
import { Card } from './Card';
import { ChoiceGroup } from './ChoiceGroup';
import { ListRow } from './ListRow';
import { useStores } from './StoresContext';
import { useDialogs } from './useDialogs';

type RunFilterControlsProps = { filter: RunFilter; onChange: (filter: RunFilter) => void };

export const RunFilterControls = observer(function RunFilterControls({
  filter,
  onChange,
}: RunFilterControlsProps): ReactElement {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { talkStore } = useStores();

  function showTalkMenu(): void {
    const allTalks = { id: null, title: t('history.allTalks') };
    showMenu(
      t('history.talkFilter'),
      [allTalks, ...talkStore.activeTalks, ...talkStore.archivedTalks].map(({ id, title }) => ({
        label: title,
        onSelect: () => onChange({ ...filter, talkId: id }),
      })),
    );
  }

  return (
    <Card style={styles.card}>
      <ListRow
        label={t('history.talkFilter')}
        value={talkStore.findTalk(filter.talkId)?.title ?? t('history.allTalks')}
        onPress={showTalkMenu}
      />
      <ChoiceGroup
        accessibilityLabel={t('history.modeFilter')}
        options={[
          { value: null, label: t('history.allModes') },
          ...RUN_MODES.map((mode) => ({ value: mode, label: t(`common.modes.${mode}`) })),
        ]}
        value={filter.mode}
        onChange={(mode) => onChange({ ...filter, mode })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: SPACING.lg },
});
