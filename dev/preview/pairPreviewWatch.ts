import { FakeWatch, type PhoneServices } from '../fakes/FakeWatch';

/** The browser console controls it as `watch`, for example `watch.core.runCommand('next')`. */
export function pairPreviewWatch(services: PhoneServices): void {
  const watch = new FakeWatch(services);
  setInterval(() => watch.core.tick(), 1000);
  Object.assign(window, { watch });
}
