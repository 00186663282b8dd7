import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { FinishTimeText } from './FinishTimeText';
import { MainTimer } from './MainTimer';
import { NextSectionText } from './NextSectionText';
import { PermissionNotice } from './PermissionNotice';
import { RunButtonRow } from './RunButtonRow';
import { PrimaryControl, SecondaryControls } from './RunControls';
import type { RunLayoutProps } from './RunLayoutProps';
import { RunNotices } from './RunNotices';
import { RunText } from './RunText';
import { RunTimeline } from './RunTimeline';
import { SectionDetails } from './SectionDetails';
import { SectionHeading } from './SectionHeading';
import { StatusLine } from './StatusLine';

/** The height per width at which `m:ss` fills the width. */
const TIMER_ASPECT_RATIO = 0.4;
const TIMER_HEIGHT_RATIO = { withDetails: 0.22, withoutDetails: 0.36 };
const PRIMARY_CONTROL_HEIGHT_RATIO = 0.1;

export const PortraitLayout = observer(function PortraitLayout({
  screenStore,
  panel,
  width,
  height,
}: RunLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { run } = screenStore;
  const heightRatio = TIMER_HEIGHT_RATIO[screenStore.hasDetails ? 'withDetails' : 'withoutDetails'];
  return (
    <View style={styles.layout}>
      <StatusLine run={run} />
      <RunTimeline figures={run.figures} />
      <MainTimer
        figures={run.figures}
        width={width}
        height={Math.max(width * TIMER_ASPECT_RATIO, panel ? 0 : height * heightRatio)}
        onPress={() => screenStore.togglePanel('options')}
      />
      {panel ?? (
        <>
          <SectionHeading figures={run.figures} />
          <ScrollView contentContainerStyle={styles.details}>
            <RunNotices screenStore={screenStore} />
            <SectionDetails figures={run.figures} />
            <NextSectionText figures={run.figures} />
            <FinishTimeText run={run} />
            <PermissionNotice />
            {(run.state === 'ready' || run.state === 'paused') && (
              <RunText size="small" style={styles.hint}>
                {t('run.options.tip')}
              </RunText>
            )}
          </ScrollView>
          <RunButtonRow style={{ minHeight: height * PRIMARY_CONTROL_HEIGHT_RATIO }}>
            <PrimaryControl run={run} />
          </RunButtonRow>
          <RunButtonRow>
            <SecondaryControls run={run} />
          </RunButtonRow>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  layout: { flex: 1, gap: SPACING.sm + 2 },
  details: { flexGrow: 1, gap: SPACING.sm + 2 },
  hint: { marginTop: 'auto', fontWeight: '400', textAlign: 'center' },
});
