import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useStores } from '../components/StoresContext';
import type { ReportSubject } from '../stores/history/ReportExporter';
import { ExportButton } from './ExportButton';
import { useAppNavigation } from './routes';

/** Shows Export in the header while there is a `subject`, which the caller must memoise. */
export function useExportButton(subject: ReportSubject | null): void {
  const navigation = useAppNavigation();
  const { historyStore } = useStores();
  const [exporter] = useState(() => historyStore.createReportExporter());

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: subject
        ? () => <ExportButton exporter={exporter} subject={subject} />
        : undefined,
    });
  }, [exporter, navigation, subject]);
  useFocusEffect(useCallback(() => () => exporter.cancelExport(), [exporter]));
}
