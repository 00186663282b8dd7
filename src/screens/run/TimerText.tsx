import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimerDisplay } from '../../domain/settings/Settings';
import type { RunFigures } from '../../stores/run/RunFigures';
import { RunText } from './RunText';

type TimerTextProps = {
  figures: RunFigures;
  display: TimerDisplay;
  size: ComponentProps<typeof RunText>['size'];
};

export const TimerText = observer(function TimerText({
  figures,
  display,
  size,
}: TimerTextProps): ReactElement {
  const { t } = useTranslation();
  const text = figures.formatTimer(display);
  return (
    <RunText size={size} aria-label={`${t(`run.displays.${display}`)}: ${text}`}>
      {text}
    </RunText>
  );
});
