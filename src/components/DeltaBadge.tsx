import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeDelta } from '../i18n/describeDelta';
import { Badge } from './Badge';

export function DeltaBadge({ deltaSec }: { deltaSec: number }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={describeDelta(t, deltaSec)} tone={deltaSec > 0 ? 'danger' : 'success'} />;
}
