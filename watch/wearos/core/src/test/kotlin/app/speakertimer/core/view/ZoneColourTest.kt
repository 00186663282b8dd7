package app.speakertimer.core.view

import kotlin.test.Test
import kotlin.test.assertEquals

class ZoneColourTest {
    @Test
    fun `keeps a colour that is already light`() {
        assertEquals(0xFFFFC233, lightenForBlackBackground("#FFC233"))
    }

    @Test
    fun `raises dark green to the minimum lightness`() {
        assertEquals(0xFF4DE599, lightenForBlackBackground("#0B4D2C"))
    }

    @Test
    fun `raises dark red until its contrast ratio is 7`() {
        assertEquals(0xFFEC6F73, lightenForBlackBackground("#A4161A"))
    }

    @Test
    fun `converts black to grey`() {
        assertEquals(0xFF999999, lightenForBlackBackground("#000000"))
    }
}
