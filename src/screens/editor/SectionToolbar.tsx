import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { SectionEditor } from '../../stores/editor/SectionEditor';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useSectionActions } from './useSectionActions';

export const SectionToolbar = observer(function SectionToolbar({
  editor,
}: {
  editor: SectionEditor;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const actions = useSectionActions(editor);
  return (
    <View style={styles.toolbar}>
      <AppText variant="caption" colour="textSecondary" style={styles.position}>
        {t('editor.section.position', { position: editor.index + 1, total: editor.sectionCount })}
      </AppText>
      {actions.map(({ name, Icon, isEnabled, onSelect }) => (
        <IconButton
          key={name}
          Icon={Icon}
          label={t(`editor.section.${name}`)}
          colour={name === 'remove' ? 'danger' : 'accent'}
          isDisabled={!isEnabled}
          onPress={onSelect}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colours) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colours.separator,
  },
  position: { flex: 1 },
}));
