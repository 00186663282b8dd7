package app.speakertimer.core.run

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

const val HANDOFF_NOTICE_SEC = 30L

@Serializable
enum class SignalKind {
    @SerialName("zone")
    ZONE,

    @SerialName("sectionEnd")
    SECTION_END,

    @SerialName("handoff")
    HANDOFF,

    @SerialName("timeUp")
    TIME_UP,
}

@Serializable
data class RunSignal(
    /** Identifies the signal while its time moves. */
    val key: String,
    val kind: SignalKind,
    val elapsedSec: Long,
    val hapticPattern: HapticPattern,
) {
    val elapsedMs: Long get() = elapsedSec * 1000
}

/** Returns the past and future signals of the talk and the current section, by precedence. */
fun getRunSignals(runPlan: RunPlan, progress: RunProgress): List<RunSignal> {
    if (progress.state == RunState.ENDED) return emptyList()
    return getTimeUpSignals(progress) +
        listOfNotNull(getHandoffSignal(progress)) +
        getZoneSignals(runPlan, progress.targetSec) +
        getSectionEndSignal(progress)
}

/**
 * Returns the signal to play on the change from [previousProgress] to [progress]: one whose time
 * was in the future and no longer is. Of several, it returns the first that vibrates.
 */
fun getDueSignal(
    runPlan: RunPlan,
    previousProgress: RunProgress,
    progress: RunProgress,
): RunSignal? {
    val pendingSignals = getRunSignals(runPlan, previousProgress)
        .filter { it.elapsedMs > previousProgress.elapsedMs }
    val pendingKeys = pendingSignals.map { it.key }
    val dueSignals = getRunSignals(runPlan, progress)
        .filter { it.elapsedMs <= progress.elapsedMs && it.key in pendingKeys }
        .toMutableList()

    // After an automatic advance, progress no longer lists the previous section's end.
    if (previousProgress.section.id in progress.autoAdvancedSectionIds) {
        dueSignals += pendingSignals.filter { it.kind == SignalKind.SECTION_END }
    }
    return dueSignals.find { it.hapticPattern != HapticPattern.NONE } ?: dueSignals.firstOrNull()
}

/** Time up repeats each minute; this returns the current repetition and the next. */
private fun getTimeUpSignals(progress: RunProgress): List<RunSignal> {
    val overrunMinutes = maxOf(0, -progress.remainingMs / 60_000)
    return listOf(overrunMinutes, overrunMinutes + 1).map { minute ->
        val elapsedSec = progress.targetSec + minute * 60
        RunSignal("timeUp:$minute", SignalKind.TIME_UP, elapsedSec, HapticPattern.TIME_UP)
    }
}

private fun getHandoffSignal(progress: RunProgress): RunSignal? {
    if (progress.handoffSection == null) return null
    // A section shorter than the notice signals the handoff one second after it starts.
    val noticeSec = minOf(HANDOFF_NOTICE_SEC, progress.section.plannedSec - 1)
    val key = "handoff:${progress.section.id}"
    val elapsedSec = progress.sectionEndSec - noticeSec
    return RunSignal(key, SignalKind.HANDOFF, elapsedSec, HapticPattern.HANDOFF)
}

private fun getZoneSignals(runPlan: RunPlan, targetSec: Long): List<RunSignal> {
    val signals = runPlan.zones.mapIndexed { index, zone ->
        RunSignal("zone:$index", SignalKind.ZONE, targetSec - zone.remainingSec, zone.hapticPattern)
    }
    return signals.drop(1).asReversed()
}

private fun getSectionEndSignal(progress: RunProgress): RunSignal {
    val key = "sectionEnd:${progress.section.id}"
    return RunSignal(key, SignalKind.SECTION_END, progress.sectionEndSec, HapticPattern.SECTION_END)
}
