package app.speakertimer.driver

import app.speakertimer.core.sync.WatchAction
import app.speakertimer.core.sync.WatchInput
import app.speakertimer.core.time.ClockReading
import kotlinx.serialization.Serializable

@Serializable
data class DriverRequest(
    val input: String,
    /** The one id that the input may create. */
    val id: String,
    val reading: ClockReading,
    val talkId: String?,
    val action: WatchAction?,
    val message: String?,
) {
    fun toWatchInput(): WatchInput = when (input) {
        "connect" -> WatchInput.Connect
        "dismiss" -> WatchInput.Dismiss
        "tick" -> WatchInput.Tick
        "start" -> WatchInput.Start(requireNotNull(talkId) { "start requires talkId" })
        "command" -> WatchInput.Command(requireNotNull(action) { "command requires action" })
        "receive" -> WatchInput.Receive(requireNotNull(message) { "receive requires message" })
        else -> error("input ($input) is not a driver input")
    }
}
