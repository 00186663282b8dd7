package app.speakertimer.driver

import app.speakertimer.core.protocol.WatchMessage
import app.speakertimer.core.protocol.encodeWatchMessage
import app.speakertimer.core.run.HapticPattern
import app.speakertimer.core.run.RunState
import app.speakertimer.core.run.SectionMark
import app.speakertimer.core.sync.RequiredUpdate
import app.speakertimer.core.sync.StoredRun
import app.speakertimer.core.sync.WatchOutput
import app.speakertimer.core.sync.WatchState
import app.speakertimer.core.time.ClockReading
import kotlinx.serialization.Serializable

@Serializable
data class DriverResponse(
    val sent: List<SentMessage>,
    val hapticPattern: HapticPattern?,
    val talkIds: List<String>,
    val storedRunIds: List<String>,
    val language: String?,
    val hasAdvancedControls: Boolean,
    val requiredUpdate: RequiredUpdate?,
    val run: RunSummary?,
)

@Serializable
data class SentMessage(val message: String, val queueKey: String?)

@Serializable
data class RunSummary(
    val runId: String,
    val state: RunState,
    val atMs: Long,
    val remainingMs: Long,
    val sectionIndex: Int,
    val marks: List<SectionMark>,
    val canUndo: Boolean,
    val eventIds: List<String>,
)

internal fun createResponse(state: WatchState, output: WatchOutput, now: ClockReading) =
    DriverResponse(
        sent = output.messages.map { SentMessage(encodeWatchMessage(it), getQueueKey(it)) },
        hapticPattern = output.hapticPattern,
        talkIds = state.listedTalks.map { it.talkId },
        storedRunIds = state.runs.map { it.runId },
        language = state.phoneState?.language,
        hasAdvancedControls = state.hasAdvancedControls,
        requiredUpdate = state.requiredUpdate,
        run = state.getCurrentRun(now)?.let { summarizeRun(it, now) },
    )

private fun summarizeRun(run: StoredRun, now: ClockReading): RunSummary {
    val progress = run.getProgress(now)
    return RunSummary(
        runId = run.runId,
        state = progress.state,
        atMs = run.getAtMs(now),
        remainingMs = progress.remainingMs,
        sectionIndex = progress.sectionIndex,
        marks = progress.marks,
        canUndo = run.canUndo(now),
        eventIds = run.events.map { it.id },
    )
}

/** Covers the messages that a watch sends. Wear OS has no queue, so the app needs no keys. */
private fun getQueueKey(message: WatchMessage): String? = when (message) {
    is WatchMessage.Status -> "status"
    is WatchMessage.RunSnapshot -> "run:${message.runId}"
    is WatchMessage.Control -> "event:${message.event.id}"
    else -> null
}
