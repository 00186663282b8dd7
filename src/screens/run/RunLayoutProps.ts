import type { ReactNode } from 'react';
import type { RunScreenStore } from '../../stores/run/RunScreenStore';

export type RunLayoutProps = {
  screenStore: RunScreenStore;
  /** The open sheet, which replaces the details and the controls. */
  panel: ReactNode;
  /** The size inside the safe area and the padding. */
  width: number;
  height: number;
};
