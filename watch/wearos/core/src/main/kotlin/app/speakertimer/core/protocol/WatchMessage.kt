package app.speakertimer.core.protocol

import app.speakertimer.core.run.HapticPattern
import app.speakertimer.core.run.RunEvent
import app.speakertimer.core.run.RunPlan
import app.speakertimer.core.serialization.Id
import app.speakertimer.core.serialization.Milliseconds
import app.speakertimer.core.serialization.Revision
import app.speakertimer.core.serialization.StrictBoolean
import app.speakertimer.core.serialization.StrictLong
import kotlinx.serialization.Serializable

private val LANGUAGES = setOf("en", "de", "es", "fr", "ja")

@Serializable
data class TalkVersion(val talkId: Id, val version: String)

@Serializable
data class RunStatus(val runId: Id, val eventCount: StrictLong) {
    init {
        require(eventCount >= 0) { "eventCount ($eventCount) must not be negative" }
    }
}

@Serializable
data class SignalHapticPatterns(
    val sectionEnd: HapticPattern,
    val handoff: HapticPattern,
    val timeUp: HapticPattern,
)

/** A message of docs/watch-protocol.md, without its `protocolVersion`. */
sealed interface WatchMessage {
    @Serializable
    data class State(
        val revision: Revision,
        val wipeRevision: Revision,
        val isSelected: StrictBoolean,
        val language: String?,
        val hasAdvancedControls: StrictBoolean,
        val hapticPatterns: SignalHapticPatterns,
        val talks: List<TalkVersion>,
        val activeRunId: Id?,
    ) : WatchMessage {
        init {
            require(language == null || language in LANGUAGES) {
                "language ($language) must be one of $LANGUAGES"
            }
        }
    }

    @Serializable
    data class Status(
        val revision: Revision,
        val talks: List<TalkVersion>,
        val runs: List<RunStatus>,
    ) : WatchMessage

    @Serializable
    data class TalkSnapshot(val talkId: Id, val version: String, val plan: RunPlan) : WatchMessage {
        val talkVersion: TalkVersion get() = TalkVersion(talkId, version)
    }

    @Serializable
    data class RunSnapshot(
        val runId: Id,
        val talkId: Id?,
        val version: String,
        val revision: Revision,
        val startedAtMs: Milliseconds,
        val atMs: Milliseconds,
        val events: List<RunEvent>,
        val plan: RunPlan,
    ) : WatchMessage

    @Serializable
    data class Control(val runId: Id, val event: RunEvent) : WatchMessage

    @Serializable
    data class Ack(val runId: Id, val eventIds: List<Id>) : WatchMessage

    @Serializable
    data class RunRemoval(val runId: Id) : WatchMessage

    @Serializable
    data class Ping(val pingId: Id, val runId: Id?) : WatchMessage

    @Serializable
    data class Pong(val pingId: Id, val wallMs: Milliseconds, val atMs: Milliseconds?) :
        WatchMessage

    @Serializable
    data object HapticTest : WatchMessage
}
