package app.speakertimer.watchlink.inbox

import java.io.File
import kotlin.test.Test
import kotlin.test.assertEquals
import org.junit.jupiter.api.io.TempDir

class WatchInboxTest {
    @TempDir
    lateinit var parentDirectory: File

    /** A new instance for each call, as after a restart of the process. */
    private val inbox get() = WatchInbox(parentDirectory.resolve("inbox"))

    private fun readMessages() = inbox.readEntries().map { it.message }

    private fun readEntryIds() = inbox.readEntries().map { it.id }.toSet()

    @Test
    fun `is empty before its directory exists`() {
        assertEquals(emptyList(), inbox.readEntries())
    }

    @Test
    fun `keeps the watch id and a message with line breaks`() {
        inbox.appendMessage("node-1", "{\n\"title\": \"発表\"\n}")

        val entry = inbox.readEntries().single()

        assertEquals(WatchInboxEntry(entry.id, "node-1", "{\n\"title\": \"発表\"\n}"), entry)
    }

    @Test
    fun `orders more than nine entries by arrival`() {
        val expectedMessages = List(12) { "message $it" }

        expectedMessages.forEach { inbox.appendMessage("node-1", it) }

        assertEquals(expectedMessages, readMessages())
    }

    @Test
    fun `removes only the acknowledged entries`() {
        inbox.appendMessage("node-1", "first")
        val entryIds = readEntryIds()
        inbox.appendMessage("node-1", "second")

        inbox.removeEntries(entryIds)

        assertEquals(listOf("second"), readMessages())
    }

    @Test
    fun `keeps a later entry when an acknowledgement is repeated`() {
        inbox.appendMessage("node-1", "first")
        val entryIds = readEntryIds()
        inbox.removeEntries(entryIds)
        inbox.appendMessage("node-1", "second")

        inbox.removeEntries(entryIds)

        assertEquals(listOf("second"), readMessages())
    }

    @Test
    fun `ignores the temporary file of an interrupted write`() {
        inbox.appendMessage("node-1", "first")
        parentDirectory.resolve("inbox/entry.tmp").writeText("node-1\nsec")

        assertEquals(listOf("first"), readMessages())
    }
}
