package app.speakertimer.core.controller

import app.speakertimer.core.run.RunState
import app.speakertimer.core.run.getRunProgress
import app.speakertimer.core.run.getRunSignals
import app.speakertimer.core.sync.StoredRun
import app.speakertimer.core.sync.WatchState
import app.speakertimer.core.time.ClockReading

/** A signal needs a tick before it, so a stopped process must be running again by then. */
private const val ALARM_LEAD_MS = 10_000L

/** Limits the battery use of a run that nobody ends. */
private const val MAX_AWAKE_OVERRUN_MS = 3_600_000L

/**
 * What the foreground service, the wake lock and the alarm need. Its times are monotonic clock
 * readings, so it does not change with each tick. They are `null` while the run is paused.
 */
data class OngoingRun(
    val title: String,
    val language: String?,
    val timeUpMonotonicMs: Long? = null,
    val wakeLockEndMonotonicMs: Long? = null,
    val alarmMonotonicMs: Long? = null,
)

internal fun createOngoingRun(state: WatchState, now: ClockReading): OngoingRun? {
    val run = state.runInProgress ?: return null
    val progress = run.getProgress(now)
    val language = state.phoneState?.language
    if (progress.state == RunState.PAUSED) return OngoingRun(run.plan.title, language)

    val timeUpMonotonicMs = now.monotonicMs + progress.remainingMs
    val wakeLockEndMonotonicMs = timeUpMonotonicMs + MAX_AWAKE_OVERRUN_MS
    return OngoingRun(
        title = run.plan.title,
        language = language,
        timeUpMonotonicMs = timeUpMonotonicMs,
        wakeLockEndMonotonicMs = wakeLockEndMonotonicMs,
        alarmMonotonicMs = getAlarmMonotonicMs(run, now).takeIf { it < wakeLockEndMonotonicMs },
    )
}

/** Time up repeats each minute, so a run that has not ended always has a later signal. */
private fun getAlarmMonotonicMs(run: StoredRun, now: ClockReading): Long {
    val progressAfterLead = getRunProgress(run.plan, run.events, run.getAtMs(now) + ALARM_LEAD_MS)
    val delayMs = getRunSignals(run.plan, progressAfterLead)
        .map { it.elapsedMs - progressAfterLead.elapsedMs }
        .filter { it > 0 }
        .min()
    return now.monotonicMs + delayMs
}
