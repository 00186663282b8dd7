package app.speakertimer.core.run

import app.speakertimer.core.serialization.HexColour
import app.speakertimer.core.serialization.Id
import app.speakertimer.core.serialization.Seconds
import app.speakertimer.core.serialization.StrictBoolean
import app.speakertimer.core.serialization.StrictLong
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** Bounds of [RunPlan.targetSec] and [RunSection.plannedSec]. */
const val MIN_DURATION_SEC = 5L
const val MAX_DURATION_SEC = 24 * 3600L

/** Selects the word and shape that identify a zone without its colour. */
@Serializable
enum class ZoneLevel {
    @SerialName("inTime")
    IN_TIME,

    @SerialName("headsUp")
    HEADS_UP,

    @SerialName("wrapUp")
    WRAP_UP,

    @SerialName("finishNow")
    FINISH_NOW,
}

@Serializable
data class RunZone(
    val remainingSec: Seconds,
    val colour: HexColour,
    val hapticPattern: HapticPattern,
    val level: ZoneLevel,
) {
    init {
        require(hapticPattern in ZONE_HAPTIC_PATTERNS) {
            "hapticPattern ($hapticPattern) must be one of $ZONE_HAPTIC_PATTERNS"
        }
    }
}

@Serializable
data class RunSection(
    val id: Id,
    val name: String,
    val plannedSec: Seconds,
    val minSec: Seconds,
    val fixed: StrictBoolean,
    val priority: StrictLong,
    val speaker: String?,
    val slideFrom: StrictLong?,
    val slideTo: StrictLong?,
    val cue: String?,
) {
    init {
        require(plannedSec > 0) { "plannedSec ($plannedSec) must be positive" }
    }
}

/** The copy of a talk that a run freezes at Start. */
@Serializable
data class RunPlan(
    val title: String,
    val targetSec: Seconds,
    val protectedEndingSectionId: Id?,
    val autoAdvance: StrictBoolean,
    /** True for a run that must finish by a time of day. It cannot be paused. */
    val hasFinishTime: StrictBoolean,
    val sections: List<RunSection>,
    /** The base zone, then the warning zones by descending `remainingSec`. */
    val zones: List<RunZone>,
) {
    init {
        require(sections.isNotEmpty()) { "sections must not be empty" }
        require(zones.isNotEmpty()) { "zones must not be empty" }
    }

    fun getZone(remainingMs: Long): RunZone =
        zones.lastOrNull { remainingMs <= it.remainingSec * 1000 } ?: zones.first()
}
