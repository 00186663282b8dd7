package app.speakertimer.core.run

/** Derives the run's state at [atMs]. The result does not depend on the order of [events]. */
fun getRunProgress(runPlan: RunPlan, events: List<RunEvent>, atMs: Long): RunProgress {
    val eventReplay = replayEvents(runPlan, events)
    val sinceLastEventMs = maxOf(0, atMs - (eventReplay.lastAppliedEvent?.atMs ?: 0))
    val isRunning = eventReplay.state == RunState.RUNNING
    val elapsedMs = eventReplay.elapsedMs + if (isRunning) sinceLastEventMs else 0
    val replay = eventReplay.applyAutoAdvance(elapsedMs)
    return RunProgress(
        state = replay.state,
        elapsedMs = elapsedMs,
        projectedOverrunMs = replay.getProjectedEndMs(elapsedMs) - replay.targetSec * 1000,
        marks = replay.marks,
        targetSec = replay.targetSec,
        sections = replay.sections,
        autoAdvancedSectionIds = replay.autoAdvancedSectionIds,
        lastAppliedEvent = replay.lastAppliedEvent,
    )
}

private fun replayEvents(runPlan: RunPlan, events: List<RunEvent>): RunReplay {
    var replay = RunReplay(runPlan.autoAdvance, runPlan.targetSec, runPlan.sections)
    for (event in getEffectiveEvents(events)) {
        val maxIndex = replay.getMaxAdvanceIndex(event)
        val advancedReplay = replay.applyAutoAdvance(event.elapsedMs, maxIndex)
        if (!advancedReplay.isEventIgnored(event)) replay = advancedReplay.applyEvent(event)
    }
    return replay
}

private data class RunReplay(
    val autoAdvance: Boolean,
    val targetSec: Long,
    val sections: List<RunSection>,
    val state: RunState = RunState.RUNNING,
    val elapsedMs: Long = 0,
    val endedMarks: List<SectionMark> = emptyList(),
    val autoAdvancedSectionIds: List<String> = emptyList(),
    val lastAppliedEvent: RunEvent? = null,
) {
    val marks get() = if (state == RunState.ENDED) endedMarks else endedMarks + currentMark

    /** The index of the first section that has not ended. */
    private val currentIndex get() = endedMarks.size
    private val sectionStartMs get() = endedMarks.lastOrNull()?.endedAtMs ?: 0
    private val plannedSectionEndMs get() = sectionStartMs +
        sections[currentIndex].plannedSec * 1000
    private val currentMark
        get() = SectionMark(
            sections[currentIndex].id,
            sectionStartMs,
            endedAtMs = null,
            skipped = false,
        )

    fun getProjectedEndMs(currentElapsedMs: Long): Long {
        if (state == RunState.ENDED) return currentElapsedMs
        val upcomingSec = sections.drop(currentIndex + 1).sumOf { it.plannedSec }
        return maxOf(currentElapsedMs, plannedSectionEndMs) + upcomingSec * 1000
    }

    /** Advances no further than to the section at [maxIndex]. */
    fun applyAutoAdvance(currentElapsedMs: Long, maxIndex: Int = sections.lastIndex): RunReplay {
        val canAdvance = autoAdvance && currentIndex < maxIndex
        if (!canAdvance || currentElapsedMs < plannedSectionEndMs) return this
        return endCurrentSection(plannedSectionEndMs)
            .copy(autoAdvancedSectionIds = autoAdvancedSectionIds + currentMark.sectionId)
            .applyAutoAdvance(currentElapsedMs, maxIndex)
    }

    // A mark for a later section applies after `end`: the speaker continued on the other device.
    fun isEventIgnored(event: RunEvent): Boolean = when (event) {
        is RunEvent.SectionEnd -> findSectionIndex(event.sectionId) < currentIndex
        else -> state == RunState.ENDED
    }

    /** Only a mark continues an ended run, so auto-advance must leave that mark's section open. */
    fun getMaxAdvanceIndex(event: RunEvent): Int = when {
        state == RunState.ENDED && event is RunEvent.SectionEnd -> findSectionIndex(event.sectionId)
        else -> sections.lastIndex
    }

    fun applyEvent(event: RunEvent): RunReplay {
        val eventElapsedMs = maxOf(event.elapsedMs, sectionStartMs)
        val replay = copy(elapsedMs = eventElapsedMs, lastAppliedEvent = event)
        return when (event) {
            is RunEvent.SectionEnd -> replay.endSectionsThrough(event)
            is RunEvent.Pause -> replay.copy(state = RunState.PAUSED)
            is RunEvent.Resume -> replay.copy(state = RunState.RUNNING)
            is RunEvent.End -> replay.endCurrentSection(eventElapsedMs).copy(state = RunState.ENDED)
            is RunEvent.AdjustTarget -> replay.copy(targetSec = targetSec + event.deltaSec)
            is RunEvent.ApplyCuts -> replay.applyCuts(event.cuts)
            is RunEvent.Undo -> error("undo event (${event.id}) is not an effective event")
        }
    }

    private fun findSectionIndex(sectionId: String) = sections.indexOfFirst { it.id == sectionId }

    private fun endCurrentSection(endedAtMs: Long, skipped: Boolean = false): RunReplay =
        copy(endedMarks = endedMarks + currentMark.copy(endedAtMs = endedAtMs, skipped = skipped))

    /** Ends the current section, then every never-started one up to the event's as skipped. */
    private fun endSectionsThrough(event: RunEvent.SectionEnd): RunReplay {
        val eventIndex = findSectionIndex(event.sectionId)
        val isCurrentSkipped = event is RunEvent.Skip && eventIndex == currentIndex
        var replay = endCurrentSection(elapsedMs, isCurrentSkipped)
        while (replay.currentIndex <= eventIndex) {
            replay = replay.endCurrentSection(elapsedMs, skipped = true)
        }
        val isLastSection = eventIndex == sections.lastIndex
        return replay.copy(state = if (isLastSection) RunState.ENDED else RunState.RUNNING)
    }

    private fun applyCuts(cuts: List<SectionCut>): RunReplay {
        val toSecBySectionId = cuts.associate { it.sectionId to it.toSec }
        val cutSections = sections.mapIndexed { index, section ->
            val toSec = toSecBySectionId[section.id]
            val hasStarted = index <= currentIndex
            if (toSec == null || hasStarted) section else section.copy(plannedSec = toSec)
        }
        return copy(sections = cutSections)
    }
}
