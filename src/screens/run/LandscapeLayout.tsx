import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { MainTimer } from './MainTimer';
import { NextSectionText } from './NextSectionText';
import { PermissionNotice } from './PermissionNotice';
import { RunButtonRow } from './RunButtonRow';
import { PrimaryControl, SecondaryControls } from './RunControls';
import type { RunLayoutProps } from './RunLayoutProps';
import { RunNotices } from './RunNotices';
import { RunTimeline } from './RunTimeline';
import { SectionDetails } from './SectionDetails';
import { SectionHeading } from './SectionHeading';
import { StatusLine } from './StatusLine';

const DETAILS_WIDTH_RATIO = 0.27;
const PANEL_WIDTH_RATIO = 0.55;

/** The height of the heading, timeline and controls at the default text size, until measured. */
const ESTIMATED_CHROME_HEIGHT = 118;

export const LandscapeLayout = observer(function LandscapeLayout({
  screenStore,
  panel,
  width,
  height,
}: RunLayoutProps): ReactElement {
  const { run } = screenStore;
  const [timerHeight, setTimerHeight] = useState(height - ESTIMATED_CHROME_HEIGHT);
  const hasSideColumn = screenStore.hasDetails || screenStore.hasNotices;

  function renderTimer(sideWidthRatio: number): ReactElement {
    return (
      <MainTimer
        figures={run.figures}
        width={width * (1 - sideWidthRatio)}
        height={timerHeight}
        onPress={() => screenStore.togglePanel('options')}
      />
    );
  }

  if (panel) {
    return (
      <View style={styles.main}>
        <View style={styles.centred}>{renderTimer(PANEL_WIDTH_RATIO)}</View>
        {panel}
      </View>
    );
  }

  return (
    <View style={styles.layout}>
      <View style={styles.header}>
        <View style={styles.flexible}>
          <SectionHeading isCompact figures={run.figures} />
        </View>
        <View style={styles.status}>
          <StatusLine run={run} />
        </View>
      </View>
      <View
        style={styles.main}
        onLayout={(event) => setTimerHeight(event.nativeEvent.layout.height)}
      >
        {renderTimer(hasSideColumn ? DETAILS_WIDTH_RATIO : 0)}
        {hasSideColumn && (
          <ScrollView contentContainerStyle={styles.details}>
            <RunNotices screenStore={screenStore} />
            <SectionDetails isCompact figures={run.figures} />
            <NextSectionText figures={run.figures} />
            <PermissionNotice />
          </ScrollView>
        )}
      </View>
      <RunTimeline figures={run.figures} />
      <RunButtonRow>
        <RunButtonRow style={styles.secondaryControls}>
          <SecondaryControls run={run} />
        </RunButtonRow>
        <RunButtonRow style={styles.flexible}>
          <PrimaryControl run={run} />
        </RunButtonRow>
      </RunButtonRow>
    </View>
  );
});

const styles = StyleSheet.create({
  layout: { flex: 1, gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  flexible: { flex: 1 },
  status: { maxWidth: '60%' },
  main: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  centred: { justifyContent: 'center' },
  details: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  secondaryControls: { flex: 1.4 },
});
