package app.speakertimer.core.sync

import app.speakertimer.core.run.RunCommand
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** A button of the watch. An advanced one needs `hasAdvancedControls`. */
@Serializable
enum class WatchAction(internal val command: RunCommand, val isAdvanced: Boolean = false) {
    @SerialName("next")
    NEXT(RunCommand.Next),

    @SerialName("pause")
    PAUSE(RunCommand.Pause),

    @SerialName("resume")
    RESUME(RunCommand.Resume),

    @SerialName("end")
    END(RunCommand.End),

    @SerialName("undo")
    UNDO(RunCommand.Undo),

    @SerialName("skip")
    SKIP(RunCommand.Skip, isAdvanced = true),

    @SerialName("addMinute")
    ADD_MINUTE(RunCommand.AdjustTarget(deltaSec = 60), isAdvanced = true),
}

/** An input of docs/watch-protocol.md. */
sealed interface WatchInput {
    data object Connect : WatchInput

    data class Start(val talkId: String) : WatchInput

    data class Command(val action: WatchAction) : WatchInput

    data object Dismiss : WatchInput

    data object Tick : WatchInput

    data class Receive(val text: String) : WatchInput
}
