package app.speakertimer.core.run

import kotlin.math.abs

private const val SECTION_CHANGE_DEBOUNCE_MS = 1000L
private const val DOUBLE_TAP_DEBOUNCE_MS = 400L

/** What the user asked for. [createRunEvent] adds the section id or the undone event ids. */
sealed interface RunCommand {
    data object Next : RunCommand

    data object Skip : RunCommand

    data object Pause : RunCommand

    data object Resume : RunCommand

    data object End : RunCommand

    data object Undo : RunCommand

    data class AdjustTarget(val deltaSec: Long) : RunCommand
}

private fun canAdjustTarget(targetSec: Long, deltaSec: Long): Boolean = if (deltaSec < 0) {
    targetSec + deltaSec >= MIN_DURATION_SEC
} else {
    targetSec + deltaSec <= MAX_DURATION_SEC
}

/** Returns the event for [command] at [atMs], or `null` if it is debounced or does not apply. */
fun createRunEvent(
    runPlan: RunPlan,
    events: List<RunEvent>,
    command: RunCommand,
    id: String,
    atMs: Long,
): RunEvent? {
    val progress = getRunProgress(runPlan, events, atMs)
    val context = CommandContext(runPlan, events, progress, atMs)
    if (!context.isCommandAllowed(command)) return null

    val eventAtMs = maxOf(0, atMs, events.maxOfOrNull { it.atMs + 1 } ?: 0)
    val elapsedMs = progress.elapsedMs
    return when (command) {
        RunCommand.Next -> RunEvent.Next(id, eventAtMs, elapsedMs, progress.section.id)

        RunCommand.Skip -> RunEvent.Skip(id, eventAtMs, elapsedMs, progress.section.id)

        RunCommand.Pause -> RunEvent.Pause(id, eventAtMs, elapsedMs)

        RunCommand.Resume -> RunEvent.Resume(id, eventAtMs, elapsedMs)

        RunCommand.End -> RunEvent.End(id, eventAtMs, elapsedMs)

        RunCommand.Undo -> RunEvent.Undo(id, eventAtMs, elapsedMs, context.getUndoableEventIds())

        is RunCommand.AdjustTarget ->
            RunEvent.AdjustTarget(id, eventAtMs, elapsedMs, command.deltaSec)
    }
}

private class CommandContext(
    private val runPlan: RunPlan,
    private val events: List<RunEvent>,
    private val progress: RunProgress,
    private val atMs: Long,
) {
    private val isPaused = progress.state == RunState.PAUSED

    fun isCommandAllowed(command: RunCommand): Boolean {
        if (progress.state == RunState.ENDED && command != RunCommand.Undo) return false
        return when (command) {
            RunCommand.Next, RunCommand.Skip -> !hasRecentSectionChange()

            RunCommand.Pause ->
                !isPaused && !runPlan.hasFinishTime &&
                    !isDoubleTapAfter<RunEvent.Resume>()

            RunCommand.Resume -> isPaused && !isDoubleTapAfter<RunEvent.Pause>()

            RunCommand.End -> !isDoubleTapAfter<RunEvent.Undo>()

            RunCommand.Undo -> getUndoableEventIds().isNotEmpty() &&
                !isDoubleTapAfter<RunEvent.Undo>()

            is RunCommand.AdjustTarget -> canAdjustTarget(progress.targetSec, command.deltaSec)
        }
    }

    /** Later events are included: an ignored mark from the other device would otherwise apply. */
    fun getUndoableEventIds(): List<String> {
        val undoableEvent = progress.getUndoableEvent(atMs) ?: return emptyList()
        return events
            .filter { it !is RunEvent.Undo && EVENT_COMPARATOR.compare(it, undoableEvent) >= 0 }
            .sortedWith(EVENT_COMPARATOR)
            .map { it.id }
    }

    private inline fun <reified Event : RunEvent> hasRecentEvent(intervalMs: Long): Boolean =
        events.any { it is Event && abs(atMs - it.atMs) < intervalMs }

    private inline fun <reified Event : RunEvent> isDoubleTapAfter(): Boolean =
        hasRecentEvent<Event>(DOUBLE_TAP_DEBOUNCE_MS)

    /** Start, an automatic advance and Undo count as section changes. */
    private fun hasRecentSectionChange(): Boolean {
        val sectionElapsedMs = progress.elapsedMs - progress.marks.last().startedAtMs
        val pausedMs = if (isPaused) atMs - (progress.lastAppliedEvent?.atMs ?: 0) else 0
        return sectionElapsedMs + maxOf(0, pausedMs) < SECTION_CHANGE_DEBOUNCE_MS ||
            hasRecentEvent<RunEvent.Undo>(SECTION_CHANGE_DEBOUNCE_MS)
    }
}
