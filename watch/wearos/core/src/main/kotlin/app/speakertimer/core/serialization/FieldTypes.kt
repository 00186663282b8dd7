package app.speakertimer.core.serialization

import kotlinx.serialization.Serializable
import kotlinx.serialization.builtins.serializer
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.JsonPrimitive
import kotlinx.serialization.json.JsonTransformingSerializer
import kotlinx.serialization.json.doubleOrNull
import kotlinx.serialization.json.jsonPrimitive

// A property declared with one of these aliases is validated when it is decoded. The built-in
// serializers have no bounds and accept quoted numbers and booleans, which the protocol refuses.

typealias Id =
    @Serializable(IdSerializer::class)
    String

typealias HexColour =
    @Serializable(HexColourSerializer::class)
    String

typealias Seconds =
    @Serializable(SecondsSerializer::class)
    Long

typealias SignedSeconds =
    @Serializable(SignedSecondsSerializer::class)
    Long

typealias Milliseconds =
    @Serializable(MillisecondsSerializer::class)
    Long

typealias Revision =
    @Serializable(MillisecondsSerializer::class)
    Long

typealias StrictLong =
    @Serializable(StrictLongSerializer::class)
    Long

typealias StrictBoolean =
    @Serializable(StrictBooleanSerializer::class)
    Boolean

/** The largest integer that the phone's JavaScript represents exactly. */
private const val MAX_SAFE_INTEGER = 9_007_199_254_740_991

internal object IdSerializer : PatternSerializer(Regex(".+", RegexOption.DOT_MATCHES_ALL))

internal object HexColourSerializer : PatternSerializer(Regex("#[0-9A-Fa-f]{6}"))

internal object SecondsSerializer : RangeSerializer(0..1_000_000L)

internal object SignedSecondsSerializer : RangeSerializer(-1_000_000..1_000_000L)

internal object MillisecondsSerializer : RangeSerializer(0..100_000_000_000_000)

internal object StrictLongSerializer : RangeSerializer(-MAX_SAFE_INTEGER..MAX_SAFE_INTEGER)

internal object StrictBooleanSerializer : JsonTransformingSerializer<Boolean>(
    Boolean.serializer(),
) {
    override fun transformDeserialize(element: JsonElement): JsonElement {
        require(!element.jsonPrimitive.isString) { "value ($element) must be a boolean" }
        return element
    }
}

internal open class PatternSerializer(private val pattern: Regex) :
    JsonTransformingSerializer<String>(String.serializer()) {
    override fun transformDeserialize(element: JsonElement): JsonElement {
        require(pattern.matches(element.jsonPrimitive.content)) {
            "value ($element) must match $pattern"
        }
        return element
    }
}

internal open class RangeSerializer(private val range: LongRange) :
    JsonTransformingSerializer<Long>(Long.serializer()) {
    override fun transformDeserialize(element: JsonElement): JsonElement {
        val number = element.jsonPrimitive.takeUnless { it.isString }?.doubleOrNull
        require(number != null && number % 1 == 0.0 && number.toLong() in range) {
            "value ($element) must be an integer in $range"
        }
        return JsonPrimitive(number.toLong())
    }
}
