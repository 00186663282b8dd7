import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useStores } from '../../components/StoresContext';
import { TextField } from '../../components/TextField';

export const RestoreCodeForm = observer(function RestoreCodeForm({
  onCancel,
}: {
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { entitlementStore } = useStores();
  const [restoreCode, setRestoreCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitCode(): Promise<void> {
    setErrorMessage(null);
    const outcome = await entitlementStore.restoreFromCode(restoreCode);
    const message = t(`purchase.outcomes.${outcome}`);
    // On success the parent replaces this form.
    if (outcome === 'purchased') AccessibilityInfo.announceForAccessibility(message);
    else setErrorMessage(message);
  }

  return (
    <Card>
      <TextField
        label={t('purchase.code.label')}
        hint={t('purchase.code.hint')}
        error={errorMessage}
        value={restoreCode}
        onChangeText={(text) => {
          setRestoreCode(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={() => void submitCode()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        keyboardType="ascii-capable"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button
          label={t('purchase.code.submit')}
          isBusy={entitlementStore.activeOperation !== null}
          onPress={() => void submitCode()}
        />
      </ButtonRow>
    </Card>
  );
});
