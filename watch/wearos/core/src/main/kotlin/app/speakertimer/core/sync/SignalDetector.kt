package app.speakertimer.core.sync

import app.speakertimer.core.protocol.SignalHapticPatterns
import app.speakertimer.core.run.HapticPattern
import app.speakertimer.core.run.RunProgress
import app.speakertimer.core.run.RunSignal
import app.speakertimer.core.run.SignalKind
import app.speakertimer.core.run.getDueSignal
import app.speakertimer.core.time.ClockReading

/** A signal that became due during a longer interval without a tick is not played late. */
private const val MAX_TICK_GAP_MS = 3000L

internal class SignalDetector {
    private class Tick(val runId: String, val progress: RunProgress, val monotonicMs: Long)

    private var lastTick: Tick? = null

    /** Records a tick, and returns the pattern of the signal that became due since the last one. */
    fun detectDuePattern(state: WatchState, now: ClockReading): HapticPattern? {
        val previousTick = lastTick
        lastTick = null
        val run = state.getCurrentRun(now) ?: return null
        val progress = run.getProgress(now)
        lastTick = Tick(run.runId, progress, now.monotonicMs)
        if (previousTick?.runId != run.runId) return null
        if (now.monotonicMs - previousTick.monotonicMs > MAX_TICK_GAP_MS) return null

        val signal = getDueSignal(run.plan, previousTick.progress, progress) ?: return null
        val pattern = state.phoneState?.hapticPatterns?.getPattern(signal) ?: signal.hapticPattern
        return pattern.takeIf { it != HapticPattern.NONE }
    }
}

private fun SignalHapticPatterns.getPattern(signal: RunSignal): HapticPattern = when (signal.kind) {
    SignalKind.ZONE -> signal.hapticPattern
    SignalKind.SECTION_END -> sectionEnd
    SignalKind.HANDOFF -> handoff
    SignalKind.TIME_UP -> timeUp
}
