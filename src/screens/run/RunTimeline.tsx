import { observer } from 'mobx-react-lite';
import { use, type ReactElement } from 'react';
import { SectionTimeline } from '../../components/SectionTimeline';
import type { RunFigures } from '../../stores/run/RunFigures';
import { ZonePaletteContext } from './ZonePaletteContext';

export const RunTimeline = observer(function RunTimeline({
  figures: { adjustedSections, sectionIndex, sectionFillRatio },
}: {
  figures: RunFigures;
}): ReactElement {
  const palette = use(ZonePaletteContext);

  function getFillRatio(index: number): number {
    if (index === sectionIndex) return sectionFillRatio;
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
