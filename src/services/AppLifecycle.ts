export interface AppLifecycle {
  /** True while the app is visible, which includes the iOS `inactive` state. */
  isInForeground(): boolean;
  /** Returns a function that removes `listener`. */
  addListener(listener: (isInForeground: boolean) => void): () => void;
}
