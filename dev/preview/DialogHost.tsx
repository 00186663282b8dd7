import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { SPACING } from '../../src/theme/metrics';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import type { FakeDialogService } from '../fakes/FakeDialogService';

/** Draws the dialogs that are native alerts and action sheets on a phone. */
export const DialogHost = observer(function DialogHost({
  dialogs: { openDialog },
}: {
  dialogs: FakeDialogService;
}): ReactElement | null {
  if (!openDialog) return null;
  const { title, message, buttons, selectButton } = openDialog;
  return (
    <ThemeProvider appearance="system">
      <Modal transparent onRequestClose={() => selectButton(buttons.length - 1)}>
        <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
          <Card style={styles.dialog}>
            {title !== undefined && <AppText variant="headline">{title}</AppText>}
            {message !== undefined && <AppText colour="textSecondary">{message}</AppText>}
            {buttons.map(({ label, isDestructive }, index) => (
              <Button
                key={index}
                variant={isDestructive ? 'destructive' : 'secondary'}
                label={label}
                onPress={() => selectButton(index)}
              />
            ))}
          </Card>
        </ScrollView>
      </Modal>
    </ThemeProvider>
  );
});

const styles = StyleSheet.create({
  backdrop: { backgroundColor: '#00000080' },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: { width: '100%', maxWidth: 360, gap: SPACING.sm },
});
