package app.speakertimer.core.run

import app.speakertimer.core.time.floorToSeconds
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

private const val UNDO_TIMEOUT_MS = 10_000L

@Serializable
enum class RunState {
    @SerialName("running")
    RUNNING,

    @SerialName("paused")
    PAUSED,

    @SerialName("ended")
    ENDED,
}

/** Times are in `elapsedMs`. */
@Serializable
data class SectionMark(
    val sectionId: String,
    val startedAtMs: Long,
    val endedAtMs: Long?,
    val skipped: Boolean,
)

data class RunProgress(
    val state: RunState,
    val elapsedMs: Long,
    val projectedOverrunMs: Long,
    /** One mark per started section, in section order. */
    val marks: List<SectionMark>,
    /** The target after `adjustTarget` events. */
    val targetSec: Long,
    /** The plan's sections with `plannedSec` after `applyCuts` events. */
    val sections: List<RunSection>,
    val autoAdvancedSectionIds: List<String>,
    val lastAppliedEvent: RunEvent?,
) {
    val remainingMs: Long get() = targetSec * 1000 - elapsedMs

    /** The index of the current section or, once the run has ended, of the last one started. */
    val sectionIndex: Int get() = marks.lastIndex

    val section: RunSection get() = sections[sectionIndex]

    /**
     * The elapsed second at which the current section's planned time is used. The section's start
     * is floored, so that its countdown and signals coincide with the run's one-second tick.
     */
    val sectionEndSec: Long get() = floorToSeconds(marks.last().startedAtMs) + section.plannedSec

    /** The next section, if it has a speaker other than the current one. */
    val handoffSection: RunSection?
        get() = sections.getOrNull(sectionIndex + 1)
            ?.takeIf { !it.speaker.isNullOrEmpty() && it.speaker != section.speaker }

    /**
     * Returns the running time until the next whole second or automatic advance. The debounce of
     * Next starts at that advance, so the display must not show it any later.
     */
    fun getTickDelayMs(runPlan: RunPlan): Long {
        val secondDelayMs = 1000 - elapsedMs % 1000
        val unusedMs = marks.last().startedAtMs + section.plannedSec * 1000 - elapsedMs
        if (!runPlan.autoAdvance || unusedMs <= 0) return secondDelayMs
        return minOf(secondDelayMs, unusedMs)
    }

    /** Returns the last applied event while Undo is offered for it at [atMs]. */
    fun getUndoableEvent(atMs: Long): RunEvent? = when (val event = lastAppliedEvent) {
        is RunEvent.SectionEnd, is RunEvent.End, is RunEvent.AdjustTarget ->
            event.takeIf { atMs - it.atMs < UNDO_TIMEOUT_MS }

        else -> null
    }
}
