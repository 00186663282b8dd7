import { action, compareStructural, makeObservable, observable, reaction, runInAction } from 'mobx';
import { isSoundEnabled } from '../../domain/settings/isSoundEnabled';
import type { EndNotification, NotificationPermission } from '../../services/NotificationService';
import type { Services } from '../../services/Services';
import type { LocaleStore } from '../LocaleStore';
import type { SettingsStore } from '../SettingsStore';
import type { RunStore } from './RunStore';

type NotificationRequest = Omit<EndNotification, 'delayMs'> & { timeUpAtMs: number };

/** Keeps one notification scheduled for time up, and tracks the permission for it. */
export class EndNotificationStore {
  permission: NotificationPermission = 'undetermined';

  private isDeniedNoticeDismissed = false;

  constructor(
    private readonly services: Pick<Services, 'notifications' | 'logError'>,
    private readonly runStore: RunStore,
    private readonly settingsStore: SettingsStore,
    private readonly localeStore: LocaleStore,
  ) {
    makeObservable<this, 'isDeniedNoticeDismissed'>(this, {
      permission: observable,
      isDeniedNoticeDismissed: observable,
      dismissDeniedNotice: action,
    });
  }

  get isDeniedNoticeShown(): boolean {
    return this.permission === 'denied' && !this.isDeniedNoticeDismissed;
  }

  /** Hides the notice on the run screen until the next launch. */
  dismissDeniedNotice(): void {
    this.isDeniedNoticeDismissed = true;
  }

  /** Call after the run is loaded. Returns a function that stops the reactions. */
  start(): () => void {
    const { runStore } = this;
    const disposePermission = reaction(
      () => ({ hasRun: runStore.currentRun !== null, isInForeground: runStore.isInForeground }),
      ({ hasRun, isInForeground }, previous) => {
        if (isInForeground) void this.updatePermission(hasRun && !previous?.hasRun);
      },
      { fireImmediately: true, equals: compareStructural },
    );
    // Android alarms follow wall time, so each lifecycle change reschedules from the run's clock.
    const disposeSchedule = reaction(
      () => ({
        request: this.getRequest(),
        runId: runStore.session?.run.id,
        permission: this.permission,
        isInForeground: runStore.isInForeground,
      }),
      ({ request }) => void this.applyRequest(request),
      { fireImmediately: true, equals: compareStructural },
    );
    return () => {
      disposePermission();
      disposeSchedule();
    };
  }

  openSystemSettings(): void {
    const { notifications, logError } = this.services;
    notifications.openSystemSettings().catch((error: unknown) => logError('Open settings', error));
  }

  private async updatePermission(shouldRequest: boolean): Promise<void> {
    const { notifications, logError } = this.services;
    try {
      let permission = await notifications.getPermission();
      if (permission === 'undetermined' && shouldRequest) {
        permission = await notifications.requestPermission();
      }
      runInAction(() => {
        this.permission = permission;
      });
    } catch (error) {
      logError('Update notification permission', error);
    }
  }

  private getRequest(): NotificationRequest | null {
    const { session } = this.runStore;
    if (session?.state !== 'running' || session.timeUpAtMs === null) return null;
    const { settings } = this.settingsStore;
    const t = this.localeStore.i18n.getFixedT(this.localeStore.language);
    const hasSound = isSoundEnabled(settings, session.run.mode);
    const hasVibration = settings.isVibrationEnabled;
    const soundChannel = hasVibration ? 'soundAndVibration' : 'sound';
    const soundlessChannel = hasVibration ? 'vibration' : 'silent';
    return {
      timeUpAtMs: session.timeUpAtMs,
      title: t('run.notification.title'),
      body: t('run.notification.body'),
      channelName: t(`run.notification.channels.${hasSound ? soundChannel : soundlessChannel}`),
      hasSound,
      hasVibration,
    };
  }

  private async applyRequest(request: NotificationRequest | null): Promise<void> {
    const { notifications, logError } = this.services;
    const { session } = this.runStore;
    try {
      if (request && session) {
        const { timeUpAtMs, ...content } = request;
        const delayMs = Math.max(1, timeUpAtMs - session.readAtMs());
        await notifications.scheduleEndNotification({ ...content, delayMs });
      } else {
        await notifications.cancelEndNotification();
      }
    } catch (error) {
      logError('Update end notification', error);
    }
  }
}
