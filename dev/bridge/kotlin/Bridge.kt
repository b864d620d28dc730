package org.binnacle.bridge

import org.binnacle.projection.media.AudioFocusChange
import org.binnacle.projection.media.AudioFocusGain
import org.binnacle.projection.media.MicrophoneOptions
import org.binnacle.projection.media.VideoSurface
import org.binnacle.projection.transport.EventQueue
import org.binnacle.projection.transport.ProjectionTransport
import org.binnacle.projection.transport.TransportException
import org.binnacle.projection.wire.OutboundMessage
import java.io.File
import java.lang.management.ManagementFactory
import java.nio.file.Files
import java.util.concurrent.Executors
import kotlin.system.exitProcess

/** Serves the transport over stdio. The only argument is the directory for recordings. */
fun main(arguments: Array<String>) {
    val bridge = Bridge(RecordingDevices(File(arguments.single())))
    generateSequence(::readlnOrNull).forEach { bridge.handleRequest(Request(it)) }
    exitProcess(0)
}

private class Bridge(
    private val devices: RecordingDevices,
) {
    /** Only this thread waits when Node stops reading, as only the JavaScript thread would on a device. */
    private val outputExecutor = Executors.newSingleThreadExecutor()
    private val events: EventQueue = EventQueue { outputExecutor.execute(::printEvents) }
    private val transport = ProjectionTransport(devices, events)
    private var surface: VideoSurface? = null

    fun handleRequest(request: Request) {
        val id = request.getInt("id")
        try {
            when (val method = request.getString("method")) {
                "connect" -> {
                    request.startConnecting { if (it == null) sendResult(id, Unit) else sendError(id, it) }
                }

                "close" -> {
                    transport.close { sendResult(id, Unit) }
                }

                else -> {
                    sendResult(id, request.callMethod(method))
                }
            }
        } catch (error: Exception) {
            sendError(id, error)
        }
    }

    private fun Request.startConnecting(onResult: (TransportException?) -> Unit) =
        transport.connect(getString("address"), getInt("port"), getCredential(), getInt("timeoutMs"), onResult)

    private fun Request.callMethod(method: String): Any? =
        when (method) {
            "listen" -> {
                transport.listen(getString("address"), getInt("port"), getCredential(), getBoolean("singleSession"))
            }

            "stopListening" -> {
                transport.stopListening()
            }

            "send" -> {
                transport.send(
                    OutboundMessage(getInt("channelId"), getInt("messageId"), getBytes("payload"), getBoolean("control")),
                    getBoolean("urgent"),
                )
            }

            "setMediaRoutes" -> {
                transport.setMediaRoutes(getRoutes())
            }

            "setChannelVolume" -> {
                transport.setChannelVolume(getInt("channelId"), getString("volume").toFloat())
            }

            "requestAudioFocus" -> {
                transport.requestAudioFocus(AudioFocusGain.fromJsName(getString("gain")))
            }

            "abandonAudioFocus" -> {
                transport.abandonAudioFocus()
            }

            "startMicrophone" -> {
                transport.startMicrophone(MicrophoneOptions(getInt("channelId"), getInt("sampleRateHz"), getInt("maxUnacked")))
            }

            "stopMicrophone" -> {
                transport.stopMicrophone()
            }

            "getStatistics" -> {
                transport.getStatistics()?.toMap()
            }

            "setSurfaceAvailable" -> {
                setSurfaceAvailable(getBoolean("available"))
            }

            "setMicrophoneAvailable" -> {
                devices::isMicrophoneAvailable.set(getBoolean("available"))
            }

            "injectDecoderFault" -> {
                devices.injectDecoderFault()
            }

            "changeAudioFocus" -> {
                devices.changeAudioFocus(AudioFocusChange.entries.first { it.jsName == getString("change") })
            }

            "getRecording" -> {
                devices.getRecording()
            }

            "clearRecording" -> {
                devices.clearRecording()
            }

            "getResourceUsage" -> {
                getResourceUsage()
            }

            else -> {
                throw IllegalArgumentException("Unknown method $method")
            }
        }

    private fun setSurfaceAvailable(isAvailable: Boolean) {
        if (isAvailable == (surface != null)) return
        surface?.let(transport::detachSurface)
        surface = if (isAvailable) devices.createSurface().also(transport::attachSurface) else null
    }

    private fun getResourceUsage(): Map<String, Number?> {
        System.gc()
        val socketCount =
            File("/proc/self/fd").listFiles()?.count {
                runCatching { Files.readSymbolicLink(it.toPath()).toString().startsWith("socket:") }.getOrDefault(false)
            }
        return mapOf(
            "heapByteCount" to ManagementFactory.getMemoryMXBean().heapMemoryUsage.used,
            "threadCount" to ManagementFactory.getThreadMXBean().threadCount,
            "socketCount" to socketCount,
        )
    }

    private fun sendResult(
        id: Int,
        result: Any?,
    ) = sendResponse(
        if (result ==
            Unit
        ) {
            mapOf("id" to id)
        } else {
            mapOf("id" to id, "result" to result)
        },
    )

    private fun sendError(
        id: Int,
        error: Exception,
    ) {
        val code = (error as? TransportException)?.code ?: "ERR_BRIDGE"
        sendResponse(mapOf("id" to id, "error" to mapOf("code" to code, "message" to error.toString())))
    }

    private fun sendResponse(response: Map<String, Any?>) = outputExecutor.execute { println(encodeJson(response)) }

    private fun printEvents() = events.takeAll().forEach { println(encodeJson(mapOf("event" to it.toMap()))) }
}
