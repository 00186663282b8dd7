package app.speakertimer.core.view

import app.speakertimer.core.run.HANDOFF_NOTICE_SEC
import app.speakertimer.core.run.RunSection
import app.speakertimer.core.run.RunState
import app.speakertimer.core.run.ZoneLevel
import app.speakertimer.core.sync.StoredRun
import app.speakertimer.core.time.ClockReading
import app.speakertimer.core.time.ceilToSeconds
import app.speakertimer.core.time.formatCountdown

private const val OVER_TIME_ARGB = 0xFFFF8A80

enum class TimerStatus { IN_TIME, HEADS_UP, WRAP_UP, FINISH_NOW, OVER_TIME, PAUSED }

data class RunViewState(
    val runId: String,
    /** Empty for a Quick start. */
    val title: String,
    val state: RunState,
    val elapsedMs: Long,
    val remainingMs: Long,
    private val zoneLevel: ZoneLevel,
    private val zoneArgb: Long,
    val section: RunSection,
    /** `null` in a talk with one section, where it would repeat [remainingMs]. */
    val sectionRemainingMs: Long?,
    /** The speaker of the next section, from the handoff notice until that section starts. */
    val nextSpeaker: String?,
    val isLastSection: Boolean,
    val hasCues: Boolean,
    val hasAdvancedControls: Boolean,
    val canPause: Boolean,
    val canUndo: Boolean,
) {
    private val isOverTime: Boolean get() = remainingMs <= 0

    val status: TimerStatus
        get() {
            if (state == RunState.PAUSED) return TimerStatus.PAUSED
            if (isOverTime) return TimerStatus.OVER_TIME
            return when (zoneLevel) {
                ZoneLevel.IN_TIME -> TimerStatus.IN_TIME
                ZoneLevel.HEADS_UP -> TimerStatus.HEADS_UP
                ZoneLevel.WRAP_UP -> TimerStatus.WRAP_UP
                ZoneLevel.FINISH_NOW -> TimerStatus.FINISH_NOW
            }
        }

    /** An ambient display updates about once a minute, so running seconds are a placeholder. */
    val ambientCountdown: String
        get() = when (state) {
            RunState.RUNNING -> formatCountdown(remainingMs).replaceAfterLast(':', "--")
            else -> formatCountdown(remainingMs)
        }

    /** Whole seconds beyond the target; negative while time remains. */
    val overrunSec: Long get() = -ceilToSeconds(remainingMs)

    val accentArgb: Long get() = if (isOverTime) OVER_TIME_ARGB else zoneArgb

    /** The filled part of the ring, from 0 to 1. */
    val elapsedFraction: Float
        get() = if (isOverTime) 1f else elapsedMs.toFloat() / (elapsedMs + remainingMs)
}

internal fun createRunViewState(
    run: StoredRun,
    hasAdvancedControls: Boolean,
    now: ClockReading,
): RunViewState {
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
        hasAdvancedControls = hasAdvancedControls,
        canPause = !run.plan.hasFinishTime,
        canUndo = run.canUndo(now),
    )
}
