import type { ReactElement } from 'react';
import { ListScreen } from '../../components/ListScreen';
import { FORMAT_IDS } from '../../domain/talk/talkFormats';
import { FormatCard } from './FormatCard';

export function FormatPickerScreen(): ReactElement {
  return (
    <ListScreen
      data={FORMAT_IDS}
      keyExtractor={(formatId) => formatId}
      renderItem={({ item }) => <FormatCard formatId={item} />}
    />
  );
}
