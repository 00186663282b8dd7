package app.speakertimer.core.sync

import app.speakertimer.core.time.ClockReading

private val RETRY_DELAYS_MS = listOf(2000L, 4000L, 8000L, 16_000L, 32_000L)

internal class RetrySchedule(now: ClockReading) {
    private var retryCount = 0
    private var lastAttemptMs = now.monotonicMs

    val hasRemainingRetries: Boolean get() = retryCount < RETRY_DELAYS_MS.size

    fun isRetryDue(now: ClockReading): Boolean =
        hasRemainingRetries && now.monotonicMs - lastAttemptMs >= RETRY_DELAYS_MS[retryCount]

    fun recordRetry(now: ClockReading) {
        retryCount += 1
        lastAttemptMs = now.monotonicMs
    }

    fun resetRetries(now: ClockReading) {
        retryCount = 0
        lastAttemptMs = now.monotonicMs
    }
}
