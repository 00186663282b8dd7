package app.speakertimer.driver

import app.speakertimer.core.serialization.watchJson

/** Answers one JSON request per line of standard input. See docs/watch-protocol.md. */
fun main() {
    val driver = Driver()
    val writer = System.out.bufferedWriter()
    System.`in`.bufferedReader().forEachLine { line ->
        val response = driver.handleRequest(watchJson.decodeFromString(line))
        writer.appendLine(watchJson.encodeToString(response))
        writer.flush()
    }
}
