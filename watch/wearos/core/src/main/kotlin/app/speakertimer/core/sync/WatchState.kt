package app.speakertimer.core.sync

import app.speakertimer.core.protocol.WatchMessage
import app.speakertimer.core.run.RunEvent
import app.speakertimer.core.time.ClockReading
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** The device whose app has the older protocol version. */
@Serializable
enum class RequiredUpdate {
    @SerialName("phone")
    PHONE,

    @SerialName("watch")
    WATCH,
}

/** Everything that survives a restart. */
@Serializable
data class WatchState(
    /** The `state` message with the highest revision. */
    val phoneState: WatchMessage.State? = null,
    val talks: List<WatchMessage.TalkSnapshot> = emptyList(),
    /** Oldest first. */
    val runs: List<StoredRun> = emptyList(),
    /** The phone's wall time minus the watch's. */
    val phoneClockOffsetMs: Long? = null,
    val requiredUpdate: RequiredUpdate? = null,
) {
    val hasAdvancedControls: Boolean get() = phoneState?.hasAdvancedControls ?: false

    /** The stored talks in the order of the phone's list. */
    val listedTalks: List<WatchMessage.TalkSnapshot>
        get() = phoneState?.talks.orEmpty().mapNotNull { findTalk(it.talkId) }

    /** The first open run that has not ended. */
    internal val runInProgress: StoredRun? get() = runs.find { !it.isClosed && !it.hasEnded }

    internal val revision: Long get() = phoneState?.revision ?: 0

    internal val activeRunId: String? get() = phoneState?.activeRunId

    /** True when the watch has every listed talk version and the phone has every event. */
    internal val isSynced: Boolean
        get() = phoneState != null &&
            talks.map { it.talkVersion }.containsAll(phoneState.talks) &&
            runs.all { it.isDelivered }

    /** Returns the run that the watch shows and that commands apply to. */
    fun getCurrentRun(now: ClockReading): StoredRun? {
        val openRuns = runs.filterNot { it.isClosed }
        return openRuns.find { !it.hasEnded || it.canUndo(now) } ?: openRuns.lastOrNull()
    }

    internal fun findTalk(talkId: String): WatchMessage.TalkSnapshot? =
        talks.find { it.talkId == talkId }

    internal fun findRun(runId: String?): StoredRun? = runs.find { it.runId == runId }

    internal fun createStatus(): WatchMessage.Status = WatchMessage.Status(
        revision = revision,
        talks = listedTalks.map { it.talkVersion },
        runs = runs.filter { it.isOnPhone }.map { it.createStatus() },
    )

    internal fun applyPhoneState(message: WatchMessage.State): WatchState {
        if (message.revision <= revision) return this
        return copy(
            phoneState = message,
            talks = message.talks.mapNotNull { findTalk(it.talkId) },
            runs = runs
                .filter { it.revision >= message.wipeRevision }
                .map { if (it.isOnPhone && !message.isSelected) it.copy(isClosed = true) else it },
        ).deleteDeliveredRuns()
    }

    internal fun storeTalk(talk: WatchMessage.TalkSnapshot): WatchState {
        if (talk.talkVersion !in phoneState?.talks.orEmpty()) return this
        return copy(talks = talks.filter { it.talkId != talk.talkId } + talk)
    }

    internal fun addRun(run: StoredRun): WatchState = copy(runs = closeEndedRuns().runs + run)

    internal fun replaceRun(run: StoredRun): WatchState =
        copy(runs = runs.map { if (it.runId == run.runId) run else it })

    internal fun deleteRun(runId: String): WatchState =
        copy(runs = runs.filter { it.runId != runId })

    internal fun closeEndedRuns(): WatchState {
        val updatedRuns = runs.map { if (it.hasEnded) it.copy(isClosed = true) else it }
        return copy(runs = updatedRuns).deleteDeliveredRuns()
    }

    internal fun deleteDeliveredRuns(): WatchState =
        copy(runs = runs.filterNot { it.isClosed && it.isDelivered && it.runId != activeRunId })

    internal fun refreshAnchors(now: ClockReading): WatchState =
        copy(runs = runs.map { it.refreshAnchor(now) }).deleteDeliveredRuns()

    internal fun mergeEvents(runId: String, events: List<RunEvent>, now: ClockReading): WatchState {
        val run = findRun(runId) ?: return this
        val mergedEvents = (run.events + events).distinctBy { it.id }
        if (mergedEvents.size == run.events.size) return this
        return replaceRun(run.copy(events = mergedEvents)).reopenRun(runId, now)
    }

    /** Applies only to a closed run that is the phone's active run and has not ended. */
    internal fun reopenRun(runId: String, now: ClockReading): WatchState {
        val run = findRun(runId) ?: return this
        if (!run.isClosed || runId != activeRunId || run.hasEnded) return this
        return copy(runs = deleteRun(runId).runs + run.moveAnchor(now).copy(isClosed = false))
    }
}
