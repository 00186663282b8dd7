package app.speakertimer.core.view

import app.speakertimer.core.run.HANDOFF_NOTICE_SEC
import app.speakertimer.core.run.RunSection
import app.speakertimer.core.run.RunState
import app.speakertimer.core.run.ZoneLevel
import app.speakertimer.core.sync.StoredRun
import app.speakertimer.core.time.ClockReading
import app.speakertimer.core.time.ceilToSeconds

private const val OVER_TIME_ARGB = 0xFFFF8A80

data class RunViewState(
    val runId: String,
    /** Empty for a Quick start. */
    val title: String,
    val state: RunState,
    val elapsedMs: Long,
    val remainingMs: Long,
    val zoneLevel: ZoneLevel,
    val zoneArgb: Long,
    val section: RunSection,
    /** `null` in a talk with one section, where it would repeat [remainingMs]. */
    val sectionRemainingMs: Long?,
    /** The speaker of the next section, from the handoff notice until that section starts. */
    val nextSpeaker: String?,
    val isLastSection: Boolean,
    val hasCues: Boolean,
    val canPause: Boolean,
    val canUndo: Boolean,
) {
    val isOverTime: Boolean get() = remainingMs <= 0

    /** Whole seconds beyond the target; negative while time remains. */
    val overrunSec: Long get() = -ceilToSeconds(remainingMs)

    val accentArgb: Long get() = if (isOverTime) OVER_TIME_ARGB else zoneArgb

    /** The filled part of the ring, from 0 to 1. */
    val elapsedFraction: Float
        get() = if (isOverTime) 1f else elapsedMs.toFloat() / (elapsedMs + remainingMs)
}

internal fun createRunViewState(run: StoredRun, now: ClockReading): RunViewState {
    val progress = run.getProgress(now)
    val zone = run.plan.getZone(progress.remainingMs)
    val sectionRemainingMs = progress.sectionEndSec * 1000 - progress.elapsedMs
    val isHandoffNoticeDue = sectionRemainingMs <= HANDOFF_NOTICE_SEC * 1000
    return RunViewState(
        runId = run.runId,
        title = run.plan.title,
        state = progress.state,
        elapsedMs = progress.elapsedMs,
        remainingMs = progress.remainingMs,
        zoneLevel = zone.level,
        zoneArgb = lightenForBlackBackground(zone.colour),
        section = progress.section,
        sectionRemainingMs = sectionRemainingMs.takeIf { progress.sections.size > 1 },
        nextSpeaker = progress.handoffSection?.speaker?.takeIf { isHandoffNoticeDue },
        isLastSection = progress.sectionIndex == progress.sections.lastIndex,
        hasCues = progress.sections.any { !it.cue.isNullOrEmpty() },
        canPause = !run.plan.hasFinishTime,
        canUndo = run.canUndo(now),
    )
}
