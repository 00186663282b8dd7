package app.speakertimer.core.time

import kotlin.test.Test
import kotlin.test.assertEquals

class TimeFormatsTest {
    @Test
    fun `replaces only the seconds in ambient mode`() {
        assertEquals("1:30:--", formatAmbientCountdown(5_444_000))
    }

    @Test
    fun `keeps the overrun prefix in ambient mode`() {
        assertEquals("+2:--", formatAmbientCountdown(-125_000))
    }
}
