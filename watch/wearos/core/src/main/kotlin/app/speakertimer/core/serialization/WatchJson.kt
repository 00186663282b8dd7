package app.speakertimer.core.serialization

import kotlinx.serialization.json.Json

/** Ignores unknown fields, and treats an absent field and `null` alike. */
val watchJson = Json {
    ignoreUnknownKeys = true
    explicitNulls = false
}
