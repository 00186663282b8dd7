import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useServices } from '../../components/ServicesContext';
import { useAnnouncement } from '../../components/useAnnouncement';

export function RestoreCodeCard({ restoreCode }: { restoreCode: string }): ReactElement {
  const { t } = useTranslation();
  const { copyToClipboard } = useServices();
  const [copyState, setCopyState] = useState<'idle' | 'copied' | 'failed'>('idle');
  const isCopied = copyState === 'copied';
  useAnnouncement(isCopied ? t('purchase.code.copied') : null);

  function copyCode(): void {
    copyToClipboard(restoreCode).then(
      () => setCopyState('copied'),
      () => setCopyState('failed'),
    );
  }

  return (
    <Card>
      <AppText role="heading" variant="captionStrong" colour="textSecondary">
        {t('purchase.code.label')}
      </AppText>
      <AppText selectable variant="headline">
        {restoreCode}
      </AppText>
      <AppText variant="caption" colour="textSecondary">
        {t('purchase.code.note')}
      </AppText>
      {copyState === 'failed' && <Banner tone="danger" message={t('purchase.code.copyFailed')} />}
      <Button
        variant="secondary"
        Icon={isCopied ? Check : Copy}
        label={t(isCopied ? 'purchase.code.copied' : 'purchase.code.copy')}
        onPress={copyCode}
      />
    </Card>
  );
}
