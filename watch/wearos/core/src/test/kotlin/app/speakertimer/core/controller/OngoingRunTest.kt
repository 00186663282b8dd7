package app.speakertimer.core.controller

import app.speakertimer.core.buildReading
import app.speakertimer.core.buildRunPlan
import app.speakertimer.core.buildSection
import app.speakertimer.core.buildStoredRun
import app.speakertimer.core.run.RunEvent
import app.speakertimer.core.sync.WatchState
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotNull
import kotlin.test.assertNull

class OngoingRunTest {
    private val plan = buildRunPlan(listOf(buildSection("intro", 60), buildSection("demo", 240)))

    private fun getOngoingRun(atMs: Long, vararg events: RunEvent): OngoingRun? {
        val state = WatchState(runs = listOf(buildStoredRun(plan, events.toList())))
        return createOngoingRun(state, buildReading(atMs))
    }

    @Test
    fun `does not change between ticks`() {
        assertEquals(assertNotNull(getOngoingRun(1000)), getOngoingRun(2003))
    }

    @Test
    fun `sets the alarm 10 s before the next signal`() {
        assertEquals(50_000, getOngoingRun(1000)?.alarmMonotonicMs)
    }

    @Test
    fun `moves the alarm to the following signal once it is due`() {
        assertEquals(290_000, getOngoingRun(50_000)?.alarmMonotonicMs)
    }

    @Test
    fun `moves the alarm to the following minute just before an overrun signal`() {
        assertEquals(410_000, getOngoingRun(350_000)?.alarmMonotonicMs)
    }

    @Test
    fun `ends the wake lock one hour after time up`() {
        assertEquals(3_900_000, getOngoingRun(1000)?.wakeLockEndMonotonicMs)
    }

    @Test
    fun `sets no alarm after one hour of overrun`() {
        assertNull(assertNotNull(getOngoingRun(3_900_000)).alarmMonotonicMs)
    }

    @Test
    fun `has no wake lock or alarm while paused`() {
        val ongoingRun = getOngoingRun(9000, RunEvent.Pause("pause", 5000, 5000))

        assertEquals(OngoingRun("Seed round pitch", language = null), ongoingRun)
    }

    @Test
    fun `delays time up by the length of a pause`() {
        val pause = RunEvent.Pause("pause", atMs = 5000, elapsedMs = 5000)
        val resume = RunEvent.Resume("resume", atMs = 45_000, elapsedMs = 5000)

        assertEquals(340_000, getOngoingRun(50_000, pause, resume)?.timeUpMonotonicMs)
    }

    @Test
    fun `is absent once the run has ended`() {
        assertNull(getOngoingRun(6000, RunEvent.End("end", 5000, 5000)))
    }
}
