package app.speakertimer.core.controller

import app.speakertimer.core.protocol.WatchMessage
import app.speakertimer.core.serialization.watchJson
import app.speakertimer.core.sync.WatchState
import java.io.File
import java.nio.file.Files
import java.nio.file.StandardCopyOption

/** Keeps the talks in a file of their own, so that a run event does not rewrite all of them. */
internal class WatchStorage(directory: File, private val logError: (String, Throwable) -> Unit) {
    private val talksFile = File(directory, "talks.json")
    private val stateFile = File(directory, "state.json")
    private var storedTalks = emptyList<WatchMessage.TalkSnapshot>()
    private var storedStateWithoutTalks = WatchState()

    /** Treats a file that cannot be decoded as absent. The phone then resends its part. */
    fun loadState(): WatchState {
        storedTalks = readJson(talksFile) ?: emptyList()
        storedStateWithoutTalks = readJson(stateFile) ?: WatchState()
        return storedStateWithoutTalks.copy(talks = storedTalks)
    }

    /** Writes the files that differ from [state]. Throws `IOException` if a write fails. */
    fun saveState(state: WatchState) {
        val stateWithoutTalks = state.copy(talks = emptyList())
        if (stateWithoutTalks != storedStateWithoutTalks) {
            replaceFile(stateFile, watchJson.encodeToString(stateWithoutTalks))
            storedStateWithoutTalks = stateWithoutTalks
        }
        val talks = state.listedTalks
        if (talks != storedTalks) {
            replaceFile(talksFile, watchJson.encodeToString(talks))
            storedTalks = talks
        }
    }

    private inline fun <reified Value> readJson(file: File): Value? = try {
        if (file.exists()) watchJson.decodeFromString<Value>(file.readText()) else null
    } catch (error: IllegalArgumentException) {
        logError("decode ${file.name}", error)
        null
    }

    /** After a crash or a power loss, [file] has either its previous content or [text]. */
    private fun replaceFile(file: File, text: String) {
        val temporaryFile = File("${file.path}.tmp")
        temporaryFile.outputStream().use { stream ->
            stream.write(text.toByteArray())
            stream.fd.sync()
        }
        Files.move(temporaryFile.toPath(), file.toPath(), StandardCopyOption.ATOMIC_MOVE)
    }
}
