package app.speakertimer.core.run

import app.speakertimer.core.serialization.Id
import app.speakertimer.core.serialization.Milliseconds
import app.speakertimer.core.serialization.Seconds
import app.speakertimer.core.serialization.SignedSeconds
import kotlinx.serialization.ExperimentalSerializationApi
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.JsonClassDiscriminator

@Serializable
data class SectionCut(val sectionId: Id, val fromSec: Seconds, val toSec: Seconds)

@OptIn(ExperimentalSerializationApi::class)
@Serializable
@JsonClassDiscriminator("action")
sealed interface RunEvent {
    val id: Id

    /** Milliseconds since the run started, pauses included. */
    val atMs: Milliseconds

    /** Milliseconds of running time that the originating device showed, pauses excluded. */
    val elapsedMs: Milliseconds

    /** An event that ends the section [sectionId]. */
    @Serializable
    sealed interface SectionEnd : RunEvent {
        val sectionId: Id
    }

    @Serializable
    @SerialName("next")
    data class Next(
        override val id: Id,
        override val atMs: Milliseconds,
        override val elapsedMs: Milliseconds,
        override val sectionId: Id,
    ) : SectionEnd

    @Serializable
    @SerialName("skip")
    data class Skip(
        override val id: Id,
        override val atMs: Milliseconds,
        override val elapsedMs: Milliseconds,
        override val sectionId: Id,
    ) : SectionEnd

    @Serializable
    @SerialName("pause")
    data class Pause(
        override val id: Id,
        override val atMs: Milliseconds,
        override val elapsedMs: Milliseconds,
    ) : RunEvent

    @Serializable
    @SerialName("resume")
    data class Resume(
        override val id: Id,
        override val atMs: Milliseconds,
        override val elapsedMs: Milliseconds,
    ) : RunEvent

    @Serializable
    @SerialName("end")
    data class End(
        override val id: Id,
        override val atMs: Milliseconds,
        override val elapsedMs: Milliseconds,
    ) : RunEvent

    @Serializable
    @SerialName("adjustTarget")
    data class AdjustTarget(
        override val id: Id,
        override val atMs: Milliseconds,
        override val elapsedMs: Milliseconds,
        val deltaSec: SignedSeconds,
    ) : RunEvent

    @Serializable
    @SerialName("applyCuts")
    data class ApplyCuts(
        override val id: Id,
        override val atMs: Milliseconds,
        override val elapsedMs: Milliseconds,
        val cuts: List<SectionCut>,
    ) : RunEvent

    @Serializable
    @SerialName("undo")
    data class Undo(
        override val id: Id,
        override val atMs: Milliseconds,
        override val elapsedMs: Milliseconds,
        val eventIds: List<Id>,
    ) : RunEvent
}

/** Orders by `(atMs, id)`. Ids compare by UTF-16 code unit, as on the phone. */
internal val EVENT_COMPARATOR: Comparator<RunEvent> = compareBy(RunEvent::atMs, RunEvent::id)

/** Drops duplicate ids, `undo` events and the events that they name, and sorts the rest. */
internal fun getEffectiveEvents(events: List<RunEvent>): List<RunEvent> {
    val undoneIds = events.filterIsInstance<RunEvent.Undo>().flatMap { it.eventIds }.toSet()
    return events
        .filter { it !is RunEvent.Undo && it.id !in undoneIds }
        .distinctBy { it.id }
        .sortedWith(EVENT_COMPARATOR)
}
