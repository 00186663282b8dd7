package app.speakertimer.core.controller

import app.speakertimer.core.buildReading
import app.speakertimer.core.protocol.DecodeResult
import app.speakertimer.core.protocol.WatchMessage
import app.speakertimer.core.protocol.decodeWatchMessage
import app.speakertimer.core.run.HapticPattern
import kotlin.test.assertIs

class FakeWatchPlatform(private val getMonotonicMs: () -> Long) : WatchPlatform {
    val sentMessages = mutableListOf<WatchMessage>()
    val patternsByMonotonicMs = mutableMapOf<Long, HapticPattern>()
    val failedOperations = mutableListOf<String>()
    var onSendMessage = {}

    override fun readClock() = buildReading(getMonotonicMs())

    override fun sendMessage(text: String) {
        sentMessages += assertIs<DecodeResult.Valid>(decodeWatchMessage(text)).message
        onSendMessage()
    }

    override fun playHapticPattern(pattern: HapticPattern) {
        patternsByMonotonicMs[getMonotonicMs()] = pattern
    }

    override fun logError(operation: String, error: Throwable) {
        failedOperations += operation
    }
}
