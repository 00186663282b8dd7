package app.speakertimer.core.time

import kotlin.math.abs

fun floorToSeconds(durationMs: Long): Long = durationMs.floorDiv(1000)

fun ceilToSeconds(durationMs: Long): Long = -floorToSeconds(-durationMs)

private fun padToTwoDigits(value: Long): String = value.toString().padStart(2, '0')

/** Formats a non-negative [durationSec] as `m:ss`, or as `h:mm:ss` from one hour. */
fun formatDuration(durationSec: Long): String {
    val hours = durationSec / 3600
    val minutes = durationSec / 60 % 60
    val seconds = padToTwoDigits(durationSec % 60)
    return if (hours > 0) "$hours:${padToTwoDigits(minutes)}:$seconds" else "$minutes:$seconds"
}

/** Rounds [remainingMs] up, so `0:00` appears exactly at time up. An overrun has a `+` prefix. */
fun formatCountdown(remainingMs: Long): String {
    val remainingSec = ceilToSeconds(remainingMs)
    val prefix = if (remainingSec < 0) "+" else ""
    return prefix + formatDuration(abs(remainingSec))
}
