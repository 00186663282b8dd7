package app.speakertimer.core.time

import kotlinx.serialization.Serializable

private const val CLOCK_AGREEMENT_TOLERANCE_MS = 2000L

@Serializable
data class ClockReading(
    /** Counts through device sleep and restarts at a reboot. It must never leave the device. */
    val monotonicMs: Long,
    /** Milliseconds since the Unix epoch. It jumps when the user or the network sets the clock. */
    val wallMs: Long,
    /** Changes at each reboot; `null` where the platform does not provide one. */
    val bootId: String?,
)

private fun isSameBoot(earlier: ClockReading, later: ClockReading): Boolean {
    if (later.monotonicMs < earlier.monotonicMs) return false
    if (earlier.bootId != null && later.bootId != null) return earlier.bootId == later.bootId
    val wallIntervalMs = later.wallMs - earlier.wallMs
    val monotonicIntervalMs = later.monotonicMs - earlier.monotonicMs
    // After a reboot, the whole uptime lies inside the wall-clock interval.
    val isRebootPossible = later.monotonicMs <= wallIntervalMs
    return !isRebootPossible || wallIntervalMs - monotonicIntervalMs < CLOCK_AGREEMENT_TOLERANCE_MS
}

/** Measures between readings from different processes. Wall time is used only across a reboot. */
fun getIntervalMs(earlier: ClockReading, later: ClockReading): Long =
    if (isSameBoot(earlier, later)) {
        later.monotonicMs - earlier.monotonicMs
    } else {
        maxOf(later.wallMs - earlier.wallMs, later.monotonicMs)
    }
