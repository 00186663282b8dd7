package app.speakertimer.core

import app.speakertimer.core.protocol.SignalHapticPatterns
import app.speakertimer.core.protocol.TalkVersion
import app.speakertimer.core.protocol.WatchMessage
import app.speakertimer.core.run.HapticPattern
import app.speakertimer.core.run.RunEvent
import app.speakertimer.core.run.RunPlan
import app.speakertimer.core.run.RunSection
import app.speakertimer.core.run.RunZone
import app.speakertimer.core.run.ZoneLevel
import app.speakertimer.core.sync.RunAnchor
import app.speakertimer.core.sync.StoredRun
import app.speakertimer.core.time.ClockReading

private const val BOOT_WALL_MS = 1_800_000_000_000

fun buildReading(monotonicMs: Long) =
    ClockReading(monotonicMs, wallMs = BOOT_WALL_MS + monotonicMs, bootId = "1")

fun buildSection(id: String, plannedSec: Long, speaker: String? = null, cue: String? = null) =
    RunSection(
        id = id,
        name = id,
        plannedSec = plannedSec,
        minSec = 5,
        fixed = false,
        priority = 3,
        speaker = speaker,
        slideFrom = null,
        slideTo = null,
        cue = cue,
    )

/** The target is the sum of the planned times. */
fun buildRunPlan(
    sections: List<RunSection> = listOf(buildSection("intro", 60), buildSection("demo", 240)),
    warningZones: List<RunZone> = emptyList(),
    hasFinishTime: Boolean = false,
): RunPlan {
    val targetSec = sections.sumOf { it.plannedSec }
    val baseZone = RunZone(targetSec, "#0B4D2C", HapticPattern.NONE, ZoneLevel.IN_TIME)
    return RunPlan(
        title = "Seed round pitch",
        targetSec = targetSec,
        protectedEndingSectionId = null,
        autoAdvance = false,
        hasFinishTime = hasFinishTime,
        sections = sections,
        zones = listOf(baseZone) + warningZones,
    )
}

/** The run starts at `monotonicMs` 0. */
fun buildStoredRun(plan: RunPlan = buildRunPlan(), events: List<RunEvent> = emptyList()) =
    StoredRun(
        runId = "run",
        talkId = "talk",
        version = "1",
        revision = 1,
        startedAtMs = BOOT_WALL_MS,
        plan = plan,
        anchor = RunAnchor(buildReading(0), atMs = 0),
        isOnPhone = true,
        events = events,
    )

fun buildTalkSnapshot() = WatchMessage.TalkSnapshot("talk", version = "1", buildRunPlan())

fun buildPhoneState(
    revision: Long = 1,
    wipeRevision: Long = 0,
    talks: List<TalkVersion> = listOf(buildTalkSnapshot().talkVersion),
) = WatchMessage.State(
    revision = revision,
    wipeRevision = wipeRevision,
    isSelected = true,
    language = null,
    hasAdvancedControls = false,
    hapticPatterns = SignalHapticPatterns(
        sectionEnd = HapticPattern.SECTION_END,
        handoff = HapticPattern.HANDOFF,
        timeUp = HapticPattern.TIME_UP,
    ),
    talks = talks,
    activeRunId = null,
)
