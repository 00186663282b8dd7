package app.speakertimer.core.view

import kotlin.math.abs
import kotlin.math.pow
import kotlin.math.roundToInt

private const val MIN_LIGHTNESS_PERCENT = 60

/** WCAG's enhanced contrast ratio. */
private const val MIN_CONTRAST_RATIO = 7.0

/**
 * A zone's colour is a background on the phone, and text on black on the watch. This raises the HSL
 * lightness of the `#RRGGBB` [colour] until the text is legible, and returns it as opaque ARGB.
 */
fun lightenForBlackBackground(colour: String): Long {
    val channels = colour.removePrefix("#").chunked(2).map { it.toInt(radix = 16) / 255.0 }
    return (MIN_LIGHTNESS_PERCENT..100).asSequence()
        .map { percent -> raiseLightness(channels, percent / 100.0) }
        .first { getContrastRatioOnBlack(it) >= MIN_CONTRAST_RATIO }
        .fold(0xFFL) { argb, channel -> argb * 256 + (channel * 255).roundToInt() }
}

/** Keeps hue and saturation. */
private fun raiseLightness(channels: List<Double>, minLightness: Double): List<Double> {
    val lightness = (channels.max() + channels.min()) / 2
    if (lightness >= minLightness) return channels
    if (lightness == 0.0) return channels.map { minLightness }
    val chromaScale = getMaxChroma(minLightness) / getMaxChroma(lightness)
    return channels.map { minLightness + (it - lightness) * chromaScale }
}

private fun getMaxChroma(lightness: Double): Double = 1 - abs(2 * lightness - 1)

private fun getContrastRatioOnBlack(channels: List<Double>): Double {
    val (red, green, blue) = channels.map(::linearizeChannel)
    val luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue
    return (luminance + 0.05) / 0.05
}

private fun linearizeChannel(value: Double): Double =
    if (value <= 0.04045) value / 12.92 else ((value + 0.055) / 1.055).pow(2.4)
