import type { AppLifecycle } from '../../src/services/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private isVisible = true;
  private readonly listeners = new Set<(isInForeground: boolean) => void>();

  isInForeground(): boolean {
    return this.isVisible;
  }

  addListener(listener: (isInForeground: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setInForeground(isInForeground: boolean): void {
    this.isVisible = isInForeground;
    this.listeners.forEach((listener) => listener(isInForeground));
  }
}
