import { observer } from 'mobx-react-lite';
import { use, type ReactElement } from 'react';
import { SectionTimeline } from '../../components/SectionTimeline';
import { getElement } from '../../domain/getElement';
import type { RunFigures } from '../../stores/run/RunFigures';
import { ZonePaletteContext } from './ZonePaletteContext';

export const RunTimeline = observer(function RunTimeline({
  figures: { adjustedSections, sectionIndex, sectionRemainingSec },
}: {
  figures: RunFigures;
}): ReactElement {
  const palette = use(ZonePaletteContext);
  const { plannedSec } = getElement(adjustedSections, sectionIndex);

  function getFillRatio(index: number): number {
    if (index === sectionIndex) return 1 - Math.max(0, sectionRemainingSec) / plannedSec;
    return index < sectionIndex ? 1 : 0;
  }

  return (
    <SectionTimeline
      sections={adjustedSections}
      getFillRatio={getFillRatio}
      trackColour={palette.track}
      fillColour={palette.foreground}
    />
  );
});
