import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ScreenFrame } from './ScreenFrame';

type ScreenProps = {
  children: ReactNode;
  /** The screen's main actions, kept within thumb reach. */
  footer?: ReactNode;
};

export function Screen({ children, footer }: ScreenProps): ReactElement {
  return (
    <ScreenFrame
      footer={footer}
      renderScrollView={(scrollProps, inlineFooter) => (
        <ScrollView {...scrollProps}>
          {children}
          {inlineFooter}
        </ScrollView>
      )}
    />
  );
}
