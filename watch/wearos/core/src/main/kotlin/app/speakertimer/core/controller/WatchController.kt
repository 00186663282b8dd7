package app.speakertimer.core.controller

import app.speakertimer.core.protocol.WatchMessage
import app.speakertimer.core.protocol.encodeWatchMessage
import app.speakertimer.core.run.RunState
import app.speakertimer.core.sync.WatchCore
import app.speakertimer.core.sync.WatchInput
import app.speakertimer.core.time.ClockReading
import app.speakertimer.core.view.WatchViewState
import app.speakertimer.core.view.createViewState
import java.io.File
import java.io.IOException
import java.util.UUID
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.Job
import kotlinx.coroutines.delay
import kotlinx.coroutines.flow.Flow
import kotlinx.coroutines.flow.MutableStateFlow
import kotlinx.coroutines.flow.distinctUntilChanged
import kotlinx.coroutines.flow.filterNotNull
import kotlinx.coroutines.flow.map
import kotlinx.coroutines.launch

private const val TICK_INTERVAL_MS = 1000L

/**
 * Connects a [WatchCore] to storage, the platform and a timer. Any thread may call it. [scope] must
 * run one coroutine at a time, on a thread that may block on disk I/O.
 */
class WatchController(
    storageDirectory: File,
    private val platform: WatchPlatform,
    private val scope: CoroutineScope,
) {
    private data class PublishedState(val viewState: WatchViewState, val ongoingRun: OngoingRun?)

    private val storage = WatchStorage(storageDirectory, platform::logError)
    private val core by lazy {
        WatchCore(storage.loadState(), platform.readClock()) { UUID.randomUUID().toString() }
    }
    private val publishedState = MutableStateFlow<PublishedState?>(null)
    private var isAppVisible = false
    private var hasStorageError = false
    private var hasSentMessage = false
    private var tickJob: Job? = null

    private val isInUse: Boolean get() = isAppVisible || core.state.runInProgress != null

    /** Emits once the stored state is loaded, and then on each change. */
    val viewState: Flow<WatchViewState> = publishedState.filterNotNull().map { it.viewState }

    /** Emits like [viewState]. The value is `null` while no run is in progress. */
    val ongoingRun: Flow<OngoingRun?> =
        publishedState.filterNotNull().map { it.ongoingRun }.distinctUntilChanged()

    init {
        connectIfNeeded()
    }

    /**
     * Syncs at launch and when the phone becomes reachable. A hidden app without a run sends
     * nothing, or each reconnection would add to the inbox of a phone app that is not running.
     */
    fun connectIfNeeded() {
        scope.launch {
            handleInputs(WatchInput.Tick)
            val hasUndeliveredRun = core.state.runs.any { !it.isDelivered }
            if (isInUse || hasUndeliveredRun) handleInputs(WatchInput.Connect)
        }
    }

    /** The returned job completes when [input] has been handled and stored. */
    fun submitInput(input: WatchInput): Job = scope.launch {
        // Each input reschedules the timer, so this tick replaces one that may have been due.
        handleInputs(input, WatchInput.Tick)
    }

    fun setAppVisible(isVisible: Boolean) {
        scope.launch {
            isAppVisible = isVisible
            if (isVisible) handleInputs(WatchInput.Tick, WatchInput.Connect)
        }
    }

    private fun handleInputs(vararg inputs: WatchInput) {
        for (input in inputs) {
            val output = core.handleInput(input, platform.readClock())
            saveState()
            output.messages.forEach(::sendMessage)
            output.hapticPattern?.let(platform::playHapticPattern)
        }
        val now = platform.readClock()
        val viewState = createViewState(core.state, hasStorageError, now)
        publishedState.value = PublishedState(viewState, createOngoingRun(core.state, now))
        scheduleTick(now)
    }

    private fun sendMessage(message: WatchMessage) {
        platform.sendMessage(encodeWatchMessage(message))
        hasSentMessage = true
    }

    /** After a failure the run continues from memory, and the next input retries the write. */
    private fun saveState() {
        try {
            storage.saveState(core.state)
            hasStorageError = false
        } catch (error: IOException) {
            if (!hasStorageError) platform.logError("save state", error)
            hasStorageError = true
        }
    }

    private fun getTickDelayMs(now: ClockReading): Long {
        val run = core.state.getCurrentRun(now) ?: return TICK_INTERVAL_MS
        val progress = run.getProgress(now)
        if (progress.state != RunState.RUNNING) return TICK_INTERVAL_MS
        return progress.getTickDelayMs(run.plan)
    }

    private fun scheduleTick(now: ClockReading) {
        tickJob?.cancel()
        val isRetrying = hasSentMessage && core.isRetryScheduled
        if (!isInUse && !isRetrying) return
        tickJob = scope.launch {
            delay(getTickDelayMs(now))
            handleInputs(WatchInput.Tick)
        }
    }
}
