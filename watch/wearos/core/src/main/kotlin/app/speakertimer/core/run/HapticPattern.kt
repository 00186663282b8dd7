package app.speakertimer.core.run

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/**
 * [timingsMs] alternates off and on durations, starting with off. The rhythms are the phone's, from
 * src/adapters/vibrationPatterns.ts.
 */
@Serializable
enum class HapticPattern(val timingsMs: List<Long>) {
    @SerialName("none")
    NONE(emptyList()),

    @SerialName("short")
    SHORT(listOf(0, 300)),

    @SerialName("double")
    DOUBLE(listOf(0, 250, 200, 250)),

    @SerialName("long")
    LONG(listOf(0, 1000)),

    @SerialName("sectionEnd")
    SECTION_END(listOf(0, 250, 1000, 250)),

    @SerialName("handoff")
    HANDOFF(listOf(0, 250, 200, 250, 200, 250)),

    @SerialName("timeUp")
    TIME_UP(listOf(0, 1000, 400, 1000, 400, 1000)),
}

internal val ZONE_HAPTIC_PATTERNS =
    setOf(HapticPattern.NONE, HapticPattern.SHORT, HapticPattern.DOUBLE, HapticPattern.LONG)
