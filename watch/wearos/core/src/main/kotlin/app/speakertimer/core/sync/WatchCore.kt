package app.speakertimer.core.sync

import app.speakertimer.core.protocol.DecodeResult
import app.speakertimer.core.protocol.WatchMessage
import app.speakertimer.core.protocol.decodeWatchMessage
import app.speakertimer.core.run.HapticPattern
import app.speakertimer.core.run.createRunEvent
import app.speakertimer.core.time.ClockReading

/** What the caller must send and play after it has stored [WatchCore.state]. */
data class WatchOutput(
    val messages: List<WatchMessage> = emptyList(),
    val hapticPattern: HapticPattern? = null,
)

/** The watch side of docs/watch-protocol.md. It does no I/O and is not thread-safe. */
class WatchCore(storedState: WatchState, now: ClockReading, private val createId: () -> String) {
    var state: WatchState = storedState
        private set

    private val clockSynchronizer = ClockSynchronizer()
    private val retrySchedule = RetrySchedule(now)
    private val signalDetector = SignalDetector()
    private var output = WatchOutput()

    /** True while a later tick will retry a sync. */
    val isRetryScheduled: Boolean get() = isSyncPending && retrySchedule.hasRemainingRetries

    private val isSyncPending: Boolean
        get() = !state.isSynced || clockSynchronizer.needsSample(state.activeRunId)

    fun handleInput(input: WatchInput, now: ClockReading): WatchOutput {
        output = WatchOutput()
        when (input) {
            WatchInput.Connect -> restartSync(now)
            is WatchInput.Start -> startRun(input.talkId, now)
            is WatchInput.Command -> applyAction(input.action, now)
            WatchInput.Dismiss -> state = state.closeEndedRuns()
            WatchInput.Tick -> handleTick(now)
            is WatchInput.Receive -> receiveMessage(input.text, now)
        }
        return output
    }

    private fun startRun(talkId: String, now: ClockReading) {
        val talk = state.findTalk(talkId) ?: return
        if (state.runInProgress != null) return
        val run = StoredRun(
            runId = createId(),
            talkId = talkId,
            version = talk.version,
            revision = state.revision,
            startedAtMs = now.wallMs + (state.phoneClockOffsetMs ?: 0),
            plan = talk.plan,
            anchor = RunAnchor(now, atMs = 0),
            isOnPhone = false,
        )
        state = state.addRun(run)
        retrySchedule.resetRetries(now)
        pushRun(run)
    }

    private fun applyAction(action: WatchAction, now: ClockReading) {
        if (action.isAdvanced && !state.hasAdvancedControls) return
        val run = state.getCurrentRun(now) ?: return
        val atMs = run.getAtMs(now)
        val event = createRunEvent(run.plan, run.events, action.command, createId(), atMs) ?: return
        val updatedRun = run.addLocalEvent(event)
        state = state.replaceRun(updatedRun)
        retrySchedule.resetRetries(now)
        pushRun(updatedRun)
    }

    private fun handleTick(now: ClockReading) {
        val previousAnchor = state.findRun(state.activeRunId)?.anchor
        state = state.refreshAnchors(now)
        output = output.copy(hapticPattern = signalDetector.detectDuePattern(state, now))

        val isHeartbeatDue = state.findRun(state.activeRunId)?.anchor != previousAnchor
        if (isHeartbeatDue) {
            sendSync(now)
        } else if (retrySchedule.isRetryDue(now) && isSyncPending) {
            retrySchedule.recordRetry(now)
            sendSync(now)
        }
    }

    private fun receiveMessage(text: String, now: ClockReading) {
        when (val result = decodeWatchMessage(text)) {
            is DecodeResult.Valid -> applyMessage(result.message, now)
            DecodeResult.OlderVersion -> requireUpdate(RequiredUpdate.PHONE)
            DecodeResult.NewerVersion -> requireUpdate(RequiredUpdate.WATCH)
            DecodeResult.Malformed -> Unit
        }
    }

    /** The phone learns the watch's protocol version from the `status`. */
    private fun requireUpdate(requiredUpdate: RequiredUpdate) {
        state = state.copy(requiredUpdate = requiredUpdate)
        sendMessage(state.createStatus())
    }

    private fun applyMessage(message: WatchMessage, now: ClockReading) {
        when (message) {
            is WatchMessage.State -> applyPhoneState(message, now)
            is WatchMessage.TalkSnapshot -> state = state.storeTalk(message)
            is WatchMessage.RunSnapshot -> applyRunSnapshot(message, now)
            is WatchMessage.Control -> applyControl(message, now)
            is WatchMessage.Ack -> applyAck(message)
            is WatchMessage.RunRemoval -> state = state.deleteRun(message.runId)
            is WatchMessage.Ping -> sendPong(message, now)
            is WatchMessage.Pong -> state = clockSynchronizer.applyPong(state, message, now)
            is WatchMessage.HapticTest -> output = output.copy(hapticPattern = HapticPattern.DOUBLE)
            is WatchMessage.Status -> Unit
        }
        state = state.copy(requiredUpdate = null).deleteDeliveredRuns()
    }

    private fun applyPhoneState(phoneState: WatchMessage.State, now: ClockReading) {
        state = state.applyPhoneState(phoneState)
        restartSync(now)
    }

    private fun applyRunSnapshot(snapshot: WatchMessage.RunSnapshot, now: ClockReading) {
        if (state.findRun(snapshot.runId) != null) {
            state = state.mergeEvents(snapshot.runId, snapshot.events, now)
        } else if (snapshot.runId == state.activeRunId) {
            state = state.addRun(createStoredRun(snapshot, state.phoneClockOffsetMs, now))
            clockSynchronizer.discardSample()
            restartSync(now)
        }
    }

    private fun applyControl(control: WatchMessage.Control, now: ClockReading) {
        state = state.mergeEvents(control.runId, listOf(control.event), now)
    }

    private fun applyAck(ack: WatchMessage.Ack) {
        val run = state.findRun(ack.runId) ?: return
        val acknowledgedRun = run.copy(
            isOnPhone = true,
            unacknowledgedEventIds = run.unacknowledgedEventIds - ack.eventIds.toSet(),
        )
        state = state.replaceRun(acknowledgedRun)
        if (!run.isOnPhone) pushRun(acknowledgedRun)
    }

    private fun sendPong(ping: WatchMessage.Ping, now: ClockReading) {
        val openRun = state.findRun(ping.runId)?.takeUnless { it.isClosed }
        sendMessage(WatchMessage.Pong(ping.pingId, now.wallMs, openRun?.getAtMs(now)))
    }

    private fun restartSync(now: ClockReading) {
        retrySchedule.resetRetries(now)
        sendSync(now)
    }

    private fun sendSync(now: ClockReading) {
        sendMessage(state.createStatus())
        sendMessage(clockSynchronizer.startPing(createId(), state.activeRunId, now))
        state.runs.forEach(::pushRun)
    }

    private fun pushRun(run: StoredRun) {
        run.createPushMessages().forEach(::sendMessage)
    }

    private fun sendMessage(message: WatchMessage) {
        output = output.copy(messages = output.messages + message)
    }
}
