import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { SPACING } from '../theme/metrics';
import { ScreenFrame } from './ScreenFrame';

type ListScreenProps<Item> = Omit<
  FlatListProps<Item>,
  'ListHeaderComponent' | 'ListFooterComponent'
> & {
  beforeItems?: ReactNode;
  afterItems?: ReactNode;
  footer?: ReactNode;
};

/** A `Screen` whose content is a virtualised list. */
export function ListScreen<Item>({
  beforeItems,
  afterItems,
  footer,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  return (
    <ScreenFrame
      footer={footer}
      renderScrollView={(scrollProps, inlineFooter) => (
        <FlatList
          {...scrollProps}
          {...listProps}
          ListHeaderComponent={beforeItems ? <View style={styles.stack}>{beforeItems}</View> : null}
          ListFooterComponent={
            <View style={styles.stack}>
              {afterItems}
              {inlineFooter}
            </View>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
});
