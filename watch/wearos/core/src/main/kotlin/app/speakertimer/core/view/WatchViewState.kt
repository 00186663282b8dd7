package app.speakertimer.core.view

import app.speakertimer.core.sync.RequiredUpdate
import app.speakertimer.core.sync.WatchState
import app.speakertimer.core.time.ClockReading

data class TalkListItem(val talkId: String, val title: String, val targetSec: Long)

data class WatchViewState(
    /** A language tag; `null` follows the watch's own language. */
    val language: String?,
    /** False until the user has selected this watch on the phone. */
    val isSelected: Boolean,
    val talks: List<TalkListItem>,
    /** `null` while the talk chooser is shown. */
    val run: RunViewState?,
    val hasAdvancedControls: Boolean,
    val requiredUpdate: RequiredUpdate?,
    val hasStorageError: Boolean,
)

internal fun createViewState(state: WatchState, hasStorageError: Boolean, now: ClockReading) =
    WatchViewState(
        language = state.phoneState?.language,
        isSelected = state.phoneState?.isSelected ?: false,
        talks = state.listedTalks.map { TalkListItem(it.talkId, it.plan.title, it.plan.targetSec) },
        run = state.getCurrentRun(now)?.let { createRunViewState(it, now) },
        hasAdvancedControls = state.hasAdvancedControls,
        requiredUpdate = state.requiredUpdate,
        hasStorageError = hasStorageError,
    )
