package org.binnacle.bridge

import org.binnacle.projection.media.AudioFocus
import org.binnacle.projection.media.AudioFocusChange
import org.binnacle.projection.media.AudioFocusGain
import org.binnacle.projection.media.AudioInput
import org.binnacle.projection.media.AudioOutput
import org.binnacle.projection.media.AudioRoute
import org.binnacle.projection.media.BYTES_PER_SAMPLE
import org.binnacle.projection.media.MediaDevices
import org.binnacle.projection.media.VideoDecoder
import org.binnacle.projection.media.VideoSurface
import org.binnacle.projection.wire.copyRemaining
import java.io.File
import java.nio.ByteBuffer
import java.nio.ByteOrder

/** Devices that append what they receive to files in [outputDirectory]. startBridge.ts documents the recording. */
class RecordingDevices(
    private val outputDirectory: File,
) : MediaDevices {
    private val videoFrameTimesMs = mutableListOf<Long>()
    private val audioWrites = mutableMapOf<Int, MutableList<Map<String, Number>>>()
    private val volumes = mutableMapOf<Int, MutableList<Float>>()
    private val audioFocusRequests = mutableListOf<String>()
    private var onAudioFocusChange: ((AudioFocusChange) -> Unit)? = null
    private var decoderListener: VideoDecoder.Listener? = null
    private var decoderCount = 0
    private var isMicrophoneOpen = false

    @Volatile
    var isMicrophoneAvailable = true

    override val audioFocus =
        object : AudioFocus {
            override fun request(
                gain: AudioFocusGain,
                onChange: (AudioFocusChange) -> Unit,
            ): Boolean {
                record {
                    audioFocusRequests.add(gain.jsName)
                    onAudioFocusChange = onChange
                }
                return true
            }

            override fun abandon() = record { onAudioFocusChange = null }
        }

    fun createSurface() = VideoSurface { _, _, listener -> RecordingDecoder(listener) }

    override fun openAudioOutput(route: AudioRoute): AudioOutput = RecordingOutput(route.channelId)

    override fun openMicrophone(sampleRateHz: Int): AudioInput {
        check(isMicrophoneAvailable) { "The microphone is unavailable" }
        return RampMicrophone(sampleRateHz)
    }

    @Synchronized
    fun injectDecoderFault() = checkNotNull(decoderListener) { "No decoder is open" }.onFault()

    @Synchronized
    fun changeAudioFocus(change: AudioFocusChange) = checkNotNull(onAudioFocusChange) { "Audio focus is not held" }(change)

    @Synchronized
    fun getRecording() =
        mapOf(
            "videoFrameTimesMs" to videoFrameTimesMs.toList(),
            "audioWrites" to audioWrites.mapValues { it.value.toList() },
            "volumes" to volumes.mapValues { it.value.toList() },
            "audioFocusRequests" to audioFocusRequests.toList(),
            "hasAudioFocus" to (onAudioFocusChange != null),
            "decoderCount" to decoderCount,
            "isDecoderOpen" to (decoderListener != null),
            "isMicrophoneOpen" to isMicrophoneOpen,
        )

    @Synchronized
    fun clearRecording() {
        videoFrameTimesMs.clear()
        audioWrites.clear()
        volumes.clear()
        audioFocusRequests.clear()
        decoderCount = 0
        outputDirectory.listFiles { file -> file.extension in setOf("h264", "pcm") }?.forEach(File::delete)
    }

    @Synchronized
    private fun record(update: () -> Unit) = update()

    private inner class RecordingDecoder(
        private val listener: VideoDecoder.Listener,
    ) : VideoDecoder {
        init {
            record {
                decoderCount++
                decoderListener = listener
            }
        }

        override fun queueInput(
            data: ByteBuffer,
            isCodecConfig: Boolean,
            timeoutMs: Long,
        ): Boolean {
            record {
                File(outputDirectory, "video.h264").appendBytes(data.copyRemaining())
                if (!isCodecConfig) videoFrameTimesMs.add(System.currentTimeMillis())
            }
            if (!isCodecConfig) listener.onFrameRendered()
            return true
        }

        override fun release() = record { if (decoderListener === listener) decoderListener = null }
    }

    private inner class RecordingOutput(
        private val channelId: Int,
    ) : AudioOutput {
        override fun write(
            pcm: ByteArray,
            byteCount: Int,
        ) = record {
            File(outputDirectory, "audio-$channelId.pcm").appendBytes(pcm.copyOf(byteCount))
            audioWrites.getOrPut(channelId, ::mutableListOf).add(mapOf("timeMs" to System.currentTimeMillis(), "byteCount" to byteCount))
        }

        override fun setVolume(volume: Float) = record { volumes.getOrPut(channelId, ::mutableListOf).add(volume) }

        override fun drain() = Unit

        override fun release() = Unit
    }

    /** Produces the samples 0, 1, 2 and so on in real time, so that a receiver can detect any loss. */
    private inner class RampMicrophone(
        private val sampleRateHz: Int,
    ) : AudioInput {
        private var nextSample: Short = 0

        init {
            record { isMicrophoneOpen = true }
        }

        override fun read(
            pcm: ByteArray,
            offset: Int,
        ) {
            val samples = ByteBuffer.wrap(pcm, offset, pcm.size - offset).order(ByteOrder.LITTLE_ENDIAN)
            Thread.sleep(1_000L * samples.remaining() / BYTES_PER_SAMPLE / sampleRateHz)
            while (samples.hasRemaining()) samples.putShort(nextSample++)
        }

        override fun release() = record { isMicrophoneOpen = false }
    }
}
