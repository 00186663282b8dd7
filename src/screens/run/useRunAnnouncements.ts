import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { RunScreenStore } from '../../stores/run/RunScreenStore';

/** Tells the screen reader of each new section, zone, handoff and recovery plan; not of seconds. */
export function useRunAnnouncements(screenStore: RunScreenStore): void {
  const { t } = useTranslation();
  useEffect(() => {
    function getMessages(): (string | null)[] {
      const { section, sectionIndex, zoneStatus, handoffSection } = screenStore.run.figures;
      const nextSpeaker = handoffSection?.speaker;
      return [
        t('run.sectionAnnouncement', { position: sectionIndex + 1, name: section.name }),
        t(`run.zones.${zoneStatus}`),
        nextSpeaker ? t('run.upNext', { name: nextSpeaker }) : null,
        screenStore.isRecoveryOffered ? t('run.recovery.announcement') : null,
      ];
    }

    return reaction(getMessages, (messages, previousMessages) => {
      const newMessages = messages.filter(
        (message, index) => message !== null && message !== previousMessages[index],
      );
      if (newMessages.length > 0)
        AccessibilityInfo.announceForAccessibility(newMessages.join('. '));
    });
  }, [screenStore, t]);
}
