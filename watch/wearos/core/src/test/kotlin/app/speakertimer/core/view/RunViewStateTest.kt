package app.speakertimer.core.view

import app.speakertimer.core.buildReading
import app.speakertimer.core.buildRunPlan
import app.speakertimer.core.buildSection
import app.speakertimer.core.buildStoredRun
import app.speakertimer.core.run.HapticPattern
import app.speakertimer.core.run.RunEvent
import app.speakertimer.core.run.RunPlan
import app.speakertimer.core.run.RunZone
import app.speakertimer.core.run.ZoneLevel
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

class RunViewStateTest {
    private val fiveMinutePlan = buildRunPlan(listOf(buildSection("talk", 300)))
    private val handoffPlan = buildRunPlan(
        listOf(
            buildSection("intro", 60, speaker = "Speaker 1"),
            buildSection("demo", 240, speaker = "Speaker 2", cue = "Open the dashboard"),
        ),
    )

    private fun getViewState(plan: RunPlan, atMs: Long, vararg events: RunEvent): RunViewState {
        val run = buildStoredRun(plan, events.toList())
        return createRunViewState(run, hasAdvancedControls = false, buildReading(atMs))
    }

    @Test
    fun `has the over-time status from time up`() {
        assertEquals(TimerStatus.OVER_TIME, getViewState(fiveMinutePlan, atMs = 300_000).status)
    }

    @Test
    fun `has the paused status during a paused overrun`() {
        val pause = RunEvent.Pause("pause", atMs = 310_000, elapsedMs = 310_000)

        assertEquals(TimerStatus.PAUSED, getViewState(fiveMinutePlan, 320_000, pause).status)
    }

    @Test
    fun `replaces running seconds in ambient mode`() {
        assertEquals("4:--", getViewState(fiveMinutePlan, atMs = 16_000).ambientCountdown)
    }

    @Test
    fun `keeps paused seconds in ambient mode`() {
        val pause = RunEvent.Pause("pause", atMs = 16_000, elapsedMs = 16_000)

        assertEquals("4:44", getViewState(fiveMinutePlan, 20_000, pause).ambientCountdown)
    }

    @Test
    fun `counts down the current section`() {
        assertEquals(24_000, getViewState(handoffPlan, atMs = 36_000).sectionRemainingMs)
    }

    @Test
    fun `omits the section countdown in a talk with one section`() {
        assertNull(getViewState(fiveMinutePlan, atMs = 36_000).sectionRemainingMs)
    }

    @Test
    fun `omits the next speaker before the handoff notice`() {
        assertNull(getViewState(handoffPlan, atMs = 29_999).nextSpeaker)
    }

    @Test
    fun `names the next speaker 30 s before the handoff`() {
        assertEquals("Speaker 2", getViewState(handoffPlan, atMs = 30_000).nextSpeaker)
    }

    @Test
    fun `has cues when only a later section has one`() {
        assertTrue(getViewState(handoffPlan, atMs = 0).hasCues)
    }

    @Test
    fun `takes the accent colour from the current zone`() {
        val amberZone = RunZone(75, "#FFC233", HapticPattern.SHORT, ZoneLevel.WRAP_UP)
        val plan = buildRunPlan(listOf(buildSection("talk", 300)), listOf(amberZone))

        assertEquals(0xFFFFC233, getViewState(plan, atMs = 225_000).accentArgb)
    }

    @Test
    fun `uses the over-time colour from time up`() {
        assertEquals(0xFFFF8A80, getViewState(fiveMinutePlan, atMs = 300_000).accentArgb)
    }

    @Test
    fun `fills the ring with the elapsed part of the target`() {
        assertEquals(0.25f, getViewState(fiveMinutePlan, atMs = 75_000).elapsedFraction)
    }

    @Test
    fun `keeps the ring full during an overrun`() {
        assertEquals(1f, getViewState(fiveMinutePlan, atMs = 312_000).elapsedFraction)
    }

    @Test
    fun `counts an overrun in whole seconds`() {
        assertEquals(0, getViewState(fiveMinutePlan, atMs = 300_999).overrunSec)
    }

    @Test
    fun `offers no pause in a run with a finish time`() {
        assertFalse(getViewState(buildRunPlan(hasFinishTime = true), atMs = 0).canPause)
    }
}
