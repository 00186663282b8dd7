package app.speakertimer.core.controller

import app.speakertimer.core.buildPhoneState
import app.speakertimer.core.buildTalkSnapshot
import app.speakertimer.core.protocol.WatchMessage
import app.speakertimer.core.protocol.encodeWatchMessage
import app.speakertimer.core.run.HapticPattern
import app.speakertimer.core.sync.WatchAction
import app.speakertimer.core.sync.WatchInput
import app.speakertimer.core.view.Notice
import app.speakertimer.core.view.TalkListItem
import java.io.File
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertIs
import kotlinx.coroutines.ExperimentalCoroutinesApi
import kotlinx.coroutines.cancelChildren
import kotlinx.coroutines.flow.first
import kotlinx.coroutines.job
import kotlinx.coroutines.test.TestScope
import kotlinx.coroutines.test.advanceTimeBy
import kotlinx.coroutines.test.currentTime
import kotlinx.coroutines.test.runCurrent
import kotlinx.coroutines.test.runTest
import org.junit.jupiter.api.io.TempDir

/** The synced talk has a 60 s section and a 240 s section. */
@OptIn(ExperimentalCoroutinesApi::class)
class WatchControllerTest {
    @TempDir
    lateinit var directory: File

    private val scope = TestScope()
    private val platform = FakeWatchPlatform { scope.currentTime }
    private lateinit var controller: WatchController

    @Test
    fun `lists the synced talks after a restart`() = runWithSyncedTalk {
        restartApp()

        assertEquals(listOf(TalkListItem("talk", "Seed round pitch", 300)), getViewState().talks)
    }

    @Test
    fun `continues a run from where it would be after the process was stopped`() =
        runWithSyncedTalk {
            submitInput(WatchInput.Start("talk"))

            restartApp(downtimeMs = 42_000)

            assertEquals(42_000, getViewState().run?.elapsedMs)
        }

    @Test
    fun `resends an unacknowledged event after a restart`() = runWithSyncedTalk {
        submitInput(WatchInput.Start("talk"))
        advanceTime(5000)
        submitInput(WatchInput.Command(WatchAction.NEXT))
        platform.sentMessages.clear()

        restartApp()

        val snapshot = assertIs<WatchMessage.RunSnapshot>(platform.sentMessages.last())
        assertEquals(listOf(5000L), snapshot.events.map { it.atMs })
    }

    @Test
    fun `stores a run before it sends it`() = runWithSyncedTalk {
        var storedTextAtSend = ""
        platform.onSendMessage = { storedTextAtSend = directory.resolve("state.json").readText() }

        submitInput(WatchInput.Start("talk"))

        assertContains(storedTextAtSend, "Seed round pitch")
    }

    @Test
    fun `plays each signal at its time while the app is not visible`() = runWithSyncedTalk {
        advanceTime(250)
        submitInput(WatchInput.Start("talk"))

        advanceTime(360_000)

        val expectedPatterns = mapOf(
            60_250L to HapticPattern.SECTION_END,
            300_250L to HapticPattern.TIME_UP,
            360_250L to HapticPattern.TIME_UP,
        )
        assertEquals(expectedPatterns, platform.patternsByMonotonicMs)
    }

    @Test
    fun `ticks on whole elapsed seconds after a pause`() = runWithSyncedTalk {
        submitInput(WatchInput.Start("talk"))
        advanceTime(5300)
        submitInput(WatchInput.Command(WatchAction.PAUSE))
        advanceTime(2450)
        submitInput(WatchInput.Command(WatchAction.RESUME))

        advanceTime(700)

        assertEquals(6000, getViewState().run?.elapsedMs)
    }

    @Test
    fun `withdraws Undo from a visible ended run after 10 s`() = runWithSyncedTalk {
        controller.setAppVisible(true)
        submitInput(WatchInput.Start("talk"))
        submitInput(WatchInput.Command(WatchAction.END))
        val snapshot = assertIs<WatchMessage.RunSnapshot>(platform.sentMessages.last())
        receiveMessage(WatchMessage.Ack(snapshot.runId, snapshot.events.map { it.id }))

        advanceTime(10_000)

        assertEquals(false, getViewState().run?.canUndo)
    }

    @Test
    fun `stops its timer while hidden, synced and outside a run`() = runWithSyncedTalk {
        controller.setAppVisible(true)
        controller.setAppVisible(false)

        advanceTime(1000)

        assertEquals(0, scope.backgroundScope.coroutineContext.job.children.count())
    }

    @Test
    fun `sends nothing at a reconnection while hidden and without a run`() = runWithSyncedTalk {
        platform.sentMessages.clear()

        controller.connectIfNeeded()
        advanceTime(60_000)

        assertEquals(emptyList(), platform.sentMessages)
    }

    @Test
    fun `sends nothing after a background launch without stored state`() = scope.runTest {
        restartApp()

        advanceTime(60_000)

        assertEquals(emptyList(), platform.sentMessages)
    }

    @Test
    fun `syncs when the app becomes visible`() = runWithSyncedTalk {
        platform.sentMessages.clear()

        controller.setAppVisible(true)
        scope.runCurrent()

        assertIs<WatchMessage.Status>(platform.sentMessages.first())
    }

    @Test
    fun `retries an ended run while hidden`() = runWithSyncedTalk {
        submitInput(WatchInput.Start("talk"))
        submitInput(WatchInput.Command(WatchAction.END))
        platform.sentMessages.clear()

        advanceTime(2000)

        assertIs<WatchMessage.RunSnapshot>(platform.sentMessages.last())
    }

    @Test
    fun `leaves no talk content on disk after a wipe`() = runWithSyncedTalk {
        submitInput(WatchInput.Start("talk"))

        receiveMessage(buildPhoneState(revision = 2, wipeRevision = 2, talks = emptyList()))

        val storedText = directory.walk().filter { it.isFile }.joinToString { it.readText() }
        assertFalse("Seed round pitch" in storedText)
    }

    @Test
    fun `keeps the run when the talks file is corrupt`() = runWithSyncedTalk {
        submitInput(WatchInput.Start("talk"))
        directory.resolve("talks.json").writeText("[{")

        restartApp()

        assertEquals("Seed round pitch", getViewState().run?.title)
    }

    @Test
    fun `logs a corrupt file`() = runWithSyncedTalk {
        directory.resolve("state.json").writeText("{")

        restartApp()

        assertEquals(listOf("decode state.json"), platform.failedOperations)
    }

    @Test
    fun `shows a failed write`() = runWithSyncedTalk {
        directory.deleteRecursively()

        submitInput(WatchInput.Start("talk"))

        assertEquals(listOf(Notice.STORAGE_ERROR), getViewState().notices)
    }

    @Test
    fun `asks for a watch update after a message with a newer version`() = runWithSyncedTalk {
        submitInput(WatchInput.Receive("""{"protocolVersion":2}"""))

        assertEquals(listOf(Notice.UPDATE_WATCH), getViewState().notices)
    }

    @Test
    fun `sends a run that it cannot store`() = runWithSyncedTalk {
        directory.deleteRecursively()

        submitInput(WatchInput.Start("talk"))

        assertIs<WatchMessage.RunSnapshot>(platform.sentMessages.last())
    }

    @Test
    fun `retries a failed write at the next tick`() = runWithSyncedTalk {
        directory.deleteRecursively()
        submitInput(WatchInput.Start("talk"))
        directory.mkdir()

        advanceTime(1000)

        assertContains(directory.resolve("state.json").readText(), "Seed round pitch")
    }

    private fun runWithSyncedTalk(runSteps: suspend () -> Unit) = scope.runTest {
        restartApp()
        receiveMessage(buildPhoneState())
        receiveMessage(buildTalkSnapshot())
        runSteps()
    }

    private fun restartApp(downtimeMs: Long = 0) {
        scope.backgroundScope.coroutineContext.cancelChildren()
        advanceTime(downtimeMs)
        controller = WatchController(directory, platform, scope.backgroundScope)
        scope.runCurrent()
    }

    private fun submitInput(input: WatchInput) {
        controller.submitInput(input)
        scope.runCurrent()
    }

    private fun receiveMessage(message: WatchMessage) {
        submitInput(WatchInput.Receive(encodeWatchMessage(message)))
    }

    private fun advanceTime(durationMs: Long) {
        scope.advanceTimeBy(durationMs)
        scope.runCurrent()
    }

    private suspend fun getViewState() = controller.viewState.first()
}
