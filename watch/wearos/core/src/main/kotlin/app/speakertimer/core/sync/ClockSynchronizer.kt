package app.speakertimer.core.sync

import app.speakertimer.core.protocol.WatchMessage
import app.speakertimer.core.time.ClockReading

/** A slower `pong` has waited in a queue, so its delay is not half the round trip. */
private const val MAX_ROUND_TRIP_MS = 2000L

/** Aligns the phone's active run with the phone's clock through `ping` and `pong`. */
internal class ClockSynchronizer {
    private class PendingPing(val pingId: String, val runId: String?, val sentAtMs: Long)

    private class ClockSample(val runId: String, val roundTripMs: Long)

    private var pendingPing: PendingPing? = null
    private var bestSample: ClockSample? = null

    fun needsSample(runId: String?): Boolean = runId != null && bestSample?.runId != runId

    fun discardSample() {
        bestSample = null
    }

    fun startPing(pingId: String, runId: String?, now: ClockReading): WatchMessage.Ping {
        pendingPing = PendingPing(pingId, runId, sentAtMs = now.monotonicMs)
        return WatchMessage.Ping(pingId, runId)
    }

    fun applyPong(state: WatchState, pong: WatchMessage.Pong, now: ClockReading): WatchState {
        val ping = pendingPing?.takeIf { it.pingId == pong.pingId } ?: return state
        pendingPing = null
        val roundTripMs = now.monotonicMs - ping.sentAtMs
        if (roundTripMs > MAX_ROUND_TRIP_MS) return state

        val phoneWallMs = pong.wallMs + roundTripMs / 2
        val offsetState = state.copy(phoneClockOffsetMs = phoneWallMs - now.wallMs)
        if (ping.runId == null || pong.atMs == null) return offsetState
        val sample = ClockSample(ping.runId, roundTripMs)
        return applySample(offsetState.reopenRun(ping.runId, now), sample, pong.atMs, now)
    }

    private fun applySample(
        state: WatchState,
        sample: ClockSample,
        phoneAtMs: Long,
        now: ClockReading,
    ): WatchState {
        val run = state.findRun(sample.runId) ?: return state
        val isWithinBounds = run.getAtMs(now) in phoneAtMs..phoneAtMs + sample.roundTripMs
        if (isWithinBounds && !isBestSample(sample)) return state
        bestSample = sample
        val anchor = RunAnchor(now, atMs = phoneAtMs + sample.roundTripMs / 2)
        return state.replaceRun(run.copy(anchor = anchor))
    }

    private fun isBestSample(sample: ClockSample): Boolean {
        val previousSample = bestSample?.takeIf { it.runId == sample.runId } ?: return true
        return sample.roundTripMs < previousSample.roundTripMs
    }
}
