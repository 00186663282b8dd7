package app.speakertimer.core.view

import app.speakertimer.core.sync.RequiredUpdate
import app.speakertimer.core.sync.WatchState
import app.speakertimer.core.time.ClockReading

data class TalkListItem(val talkId: String, val title: String, val targetSec: Long)

enum class Notice { UPDATE_PHONE, UPDATE_WATCH, STORAGE_ERROR }

data class WatchViewState(
    /** A language tag; `null` follows the watch's own language. */
    val language: String?,
    /** False until the user has selected this watch on the phone. */
    val isSelected: Boolean,
    val talks: List<TalkListItem>,
    /** `null` while the talk chooser is shown. */
    val run: RunViewState?,
    val notices: List<Notice>,
)

internal fun createViewState(state: WatchState, hasStorageError: Boolean, now: ClockReading) =
    WatchViewState(
        language = state.phoneState?.language,
        isSelected = state.phoneState?.isSelected ?: false,
        talks = state.listedTalks.map { TalkListItem(it.talkId, it.plan.title, it.plan.targetSec) },
        run = state.getCurrentRun(now)
            ?.let { createRunViewState(it, state.hasAdvancedControls, now) },
        notices = buildList {
            if (state.requiredUpdate == RequiredUpdate.PHONE) add(Notice.UPDATE_PHONE)
            if (state.requiredUpdate == RequiredUpdate.WATCH) add(Notice.UPDATE_WATCH)
            if (hasStorageError) add(Notice.STORAGE_ERROR)
        },
    )
