package app.speakertimer.core.sync

import app.speakertimer.core.protocol.RunStatus
import app.speakertimer.core.protocol.WatchMessage
import app.speakertimer.core.run.RunEvent
import app.speakertimer.core.run.RunPlan
import app.speakertimer.core.run.RunProgress
import app.speakertimer.core.run.RunState
import app.speakertimer.core.run.getRunProgress
import app.speakertimer.core.time.ClockReading
import app.speakertimer.core.time.getIntervalMs
import kotlinx.serialization.Serializable

private const val ANCHOR_REFRESH_INTERVAL_MS = 60_000L
private const val INACTIVITY_TIMEOUT_MS = 6 * 3_600_000L
private const val MAX_SNAPSHOT_EVENT_COUNT = 50

/** Ties a run to this device's clock: a reading, and the run's `atMs` at that reading. */
@Serializable
data class RunAnchor(val reading: ClockReading, val atMs: Long)

@Serializable
data class StoredRun(
    val runId: String,
    val talkId: String?,
    val version: String,
    val revision: Long,
    /** The run's start in the phone's wall time. */
    val startedAtMs: Long,
    val plan: RunPlan,
    val anchor: RunAnchor,
    /** True once the run is known to be in the phone's database. */
    val isOnPhone: Boolean,
    /** A closed run is not shown. It is kept until it is delivered. */
    val isClosed: Boolean = false,
    val events: List<RunEvent> = emptyList(),
    val unacknowledgedEventIds: Set<String> = emptySet(),
) {
    /** Only an event ends a run, so this does not depend on the time. */
    val hasEnded: Boolean get() = getRunProgress(plan, events, anchor.atMs).state == RunState.ENDED

    val isDelivered: Boolean get() = isOnPhone && unacknowledgedEventIds.isEmpty()

    fun getAtMs(now: ClockReading): Long = anchor.atMs + getIntervalMs(anchor.reading, now)

    fun getProgress(now: ClockReading): RunProgress = getRunProgress(plan, events, getAtMs(now))

    fun canUndo(now: ClockReading): Boolean =
        getProgress(now).getUndoableEvent(getAtMs(now)) != null

    internal fun addLocalEvent(event: RunEvent): StoredRun =
        copy(events = events + event, unacknowledgedEventIds = unacknowledgedEventIds + event.id)

    internal fun moveAnchor(now: ClockReading): StoredRun =
        copy(anchor = RunAnchor(now, getAtMs(now)))

    /** Closes an inactive run. Otherwise moves the anchor, which dates the last activity. */
    internal fun refreshAnchor(now: ClockReading): StoredRun {
        val anchorAgeMs = getIntervalMs(anchor.reading, now)
        return when {
            isClosed -> this
            anchorAgeMs > INACTIVITY_TIMEOUT_MS -> copy(isClosed = true)
            anchorAgeMs >= ANCHOR_REFRESH_INTERVAL_MS && !hasEnded -> moveAnchor(now)
            else -> this
        }
    }

    internal fun createStatus(): RunStatus =
        RunStatus(runId, eventCount = (events.size - unacknowledgedEventIds.size).toLong())

    /** Returns the messages that carry what the phone has not acknowledged. */
    internal fun createPushMessages(): List<WatchMessage> {
        if (!isOnPhone) return listOf(createSnapshot())
        return events
            .filter { it.id in unacknowledgedEventIds }
            .map { WatchMessage.Control(runId, it) }
    }

    private fun createSnapshot() = WatchMessage.RunSnapshot(
        runId = runId,
        talkId = talkId,
        version = version,
        revision = revision,
        startedAtMs = startedAtMs,
        atMs = anchor.atMs,
        events = events.take(MAX_SNAPSHOT_EVENT_COUNT),
        plan = plan,
    )
}

/** [snapshot] may have been delayed, so a later wall-clock estimate of `atMs` applies. */
internal fun createStoredRun(
    snapshot: WatchMessage.RunSnapshot,
    phoneClockOffsetMs: Long?,
    now: ClockReading,
): StoredRun {
    val wallClockAtMs = phoneClockOffsetMs?.let { now.wallMs + it - snapshot.startedAtMs } ?: 0
    return StoredRun(
        runId = snapshot.runId,
        talkId = snapshot.talkId,
        version = snapshot.version,
        revision = snapshot.revision,
        startedAtMs = snapshot.startedAtMs,
        plan = snapshot.plan,
        anchor = RunAnchor(now, atMs = maxOf(snapshot.atMs, wallClockAtMs)),
        isOnPhone = true,
        events = snapshot.events.distinctBy { it.id },
    )
}
