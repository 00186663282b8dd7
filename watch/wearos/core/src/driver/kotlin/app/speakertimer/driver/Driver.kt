package app.speakertimer.driver

import app.speakertimer.core.serialization.watchJson
import app.speakertimer.core.sync.WatchCore
import app.speakertimer.core.sync.WatchOutput
import app.speakertimer.core.sync.WatchState

/** Runs a [WatchCore] with the clock and the ids that each request supplies. */
class Driver {
    private var currentCore: WatchCore? = null
    private var requestId = ""

    fun handleRequest(request: DriverRequest): DriverResponse {
        requestId = request.id
        var core = currentCore ?: createCore(WatchState(), request)
        var output = WatchOutput()
        when (request.input) {
            "reset" -> core = createCore(WatchState(), request)
            "restart" -> core = createCore(encodeAndDecodeState(core.state), request)
            "read" -> Unit
            else -> output = core.handleInput(request.toWatchInput(), request.reading)
        }
        currentCore = core
        return createResponse(core.state, output, request.reading)
    }

    private fun createCore(state: WatchState, request: DriverRequest): WatchCore =
        WatchCore(state, request.reading, createId = { requestId })

    private fun encodeAndDecodeState(state: WatchState): WatchState =
        watchJson.decodeFromString(watchJson.encodeToString(state))
}
