package org.binnacle.bridge

import org.binnacle.projection.media.AudioRoute
import org.binnacle.projection.media.AudioUsage
import org.binnacle.projection.media.VideoRoute
import org.binnacle.projection.transport.Credential
import java.net.URLDecoder
import java.util.Base64

/** One line of standard input, as a URL query string. A list repeats its key, and bytes are Base64. */
class Request(
    query: String,
) {
    private val parameters =
        query.split('&').map { it.split('=') }.groupBy({ it[0] }, { URLDecoder.decode(it[1], "UTF-8") })

    fun getString(name: String) = parameters.getValue(name).single()

    fun getInt(name: String) = getString(name).toInt()

    fun getBoolean(name: String) = parameters[name] == listOf("true")

    fun getBytes(name: String): ByteArray = Base64.getDecoder().decode(getString(name))

    fun getCredential() = Credential(parameters["certificateChain"].orEmpty().map(Base64.getDecoder()::decode), getBytes("privateKeyPkcs8"))

    /** Each route is a nested query string. */
    fun getRoutes() = parameters["routes"].orEmpty().map { Request(it).toRoute() }

    private fun toRoute() =
        if (getString("kind") == "video") {
            VideoRoute(getInt("channelId"), getInt("width"), getInt("height"))
        } else {
            AudioRoute(getInt("channelId"), AudioUsage.fromJsName(getString("usage")), getInt("sampleRateHz"), getInt("channelCount"))
        }
}
