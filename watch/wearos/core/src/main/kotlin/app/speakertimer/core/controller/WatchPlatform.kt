package app.speakertimer.core.controller

import app.speakertimer.core.run.HapticPattern
import app.speakertimer.core.time.ClockReading

/** Everything that [WatchController] needs from the device. */
interface WatchPlatform {
    fun readClock(): ClockReading

    /** Returns at once. Messages leave in order, and are dropped unless the phone is nearby. */
    fun sendMessage(text: String)

    fun playHapticPattern(pattern: HapticPattern)

    /** Writes to the device log only. [operation] names what failed. */
    fun logError(operation: String, error: Throwable)
}
