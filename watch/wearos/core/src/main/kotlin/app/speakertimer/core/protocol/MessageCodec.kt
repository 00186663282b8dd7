package app.speakertimer.core.protocol

import app.speakertimer.core.serialization.StrictLong
import app.speakertimer.core.serialization.watchJson
import kotlinx.serialization.Serializable
import kotlinx.serialization.SerializationException
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.JsonPrimitive
import kotlinx.serialization.json.contentOrNull
import kotlinx.serialization.json.decodeFromJsonElement
import kotlinx.serialization.json.encodeToJsonElement
import kotlinx.serialization.json.jsonObject
import kotlinx.serialization.json.jsonPrimitive

private const val PROTOCOL_VERSION = 1L
private const val MAX_MESSAGE_BYTES = 64_000

sealed interface DecodeResult {
    data class Valid(val message: WatchMessage) : DecodeResult

    data object Malformed : DecodeResult

    data object OlderVersion : DecodeResult

    data object NewerVersion : DecodeResult
}

@Serializable
private class Envelope(val protocolVersion: StrictLong)

fun decodeWatchMessage(text: String): DecodeResult {
    if (text.toByteArray().size > MAX_MESSAGE_BYTES) return DecodeResult.Malformed
    return try {
        val fields = watchJson.parseToJsonElement(text).jsonObject
        val protocolVersion = fields.decodeAs<Envelope>().protocolVersion
        when {
            protocolVersion < PROTOCOL_VERSION -> DecodeResult.OlderVersion
            protocolVersion > PROTOCOL_VERSION -> DecodeResult.NewerVersion
            else -> DecodeResult.Valid(decodeFields(fields))
        }
    } catch (_: IllegalArgumentException) {
        // Thrown by require(), and the superclass of SerializationException.
        DecodeResult.Malformed
    }
}

fun encodeWatchMessage(message: WatchMessage): String {
    val fields = when (message) {
        is WatchMessage.State -> encodeFields("state", message)
        is WatchMessage.Status -> encodeFields("status", message)
        is WatchMessage.TalkSnapshot -> encodeFields("snapshot", message).flattenField("plan")
        is WatchMessage.RunSnapshot -> encodeFields("snapshot", message).flattenField("plan")
        is WatchMessage.Control -> encodeFields("control", message).flattenField("event")
        is WatchMessage.Ack -> encodeFields("ack", message)
        is WatchMessage.RunRemoval -> encodeFields("runRemoval", message)
        is WatchMessage.Ping -> encodeFields("ping", message)
        is WatchMessage.Pong -> encodeFields("pong", message)
        is WatchMessage.HapticTest -> encodeFields("hapticTest", message)
    }
    return fields.toString()
}

private fun decodeFields(fields: JsonObject): WatchMessage =
    when (val type = fields.getString("type")) {
        "state" -> fields.decodeAs<WatchMessage.State>()
        "status" -> fields.decodeAs<WatchMessage.Status>()
        "snapshot" -> decodeSnapshot(fields.nestFields("plan"))
        "control" -> fields.nestFields("event").decodeAs<WatchMessage.Control>()
        "ack" -> fields.decodeAs<WatchMessage.Ack>()
        "runRemoval" -> fields.decodeAs<WatchMessage.RunRemoval>()
        "ping" -> fields.decodeAs<WatchMessage.Ping>()
        "pong" -> fields.decodeAs<WatchMessage.Pong>()
        "hapticTest" -> WatchMessage.HapticTest
        else -> throw SerializationException("type ($type) is not a message type")
    }

private fun decodeSnapshot(fields: JsonObject): WatchMessage = when (fields.getString("runId")) {
    null -> fields.decodeAs<WatchMessage.TalkSnapshot>()
    else -> fields.decodeAs<WatchMessage.RunSnapshot>()
}

private inline fun <reified Message> encodeFields(type: String, message: Message): JsonObject {
    val header = mapOf(
        "protocolVersion" to JsonPrimitive(PROTOCOL_VERSION),
        "type" to JsonPrimitive(type),
    )
    return JsonObject(header + watchJson.encodeToJsonElement(message).jsonObject)
}

private inline fun <reified Value> JsonObject.decodeAs(): Value =
    watchJson.decodeFromJsonElement(this)

private fun JsonObject.getString(key: String): String? = this[key]?.jsonPrimitive?.contentOrNull

/** In JSON, the fields of a message's plan or event are fields of the message itself. */
private fun JsonObject.flattenField(key: String): JsonObject =
    JsonObject(this - key + getValue(key).jsonObject)

/** Reverses [flattenField]. The decoder ignores the surplus fields on both levels. */
private fun JsonObject.nestFields(key: String): JsonObject = JsonObject(this + (key to this))
