package org.binnacle.bridge

import java.util.Base64

/** A `ByteArray` becomes `{"base64": "..."}`, which the TypeScript side turns into a `Uint8Array`. */
fun encodeJson(value: Any?): String =
    when (value) {
        null -> "null"
        is Boolean, is Number -> value.toString()
        is String -> value.asIterable().joinToString("", "\"", "\"", transform = ::escapeCharacter)
        is ByteArray -> """{"base64":"${Base64.getEncoder().encodeToString(value)}"}"""
        is Iterable<*> -> value.joinToString(",", "[", "]", transform = ::encodeJson)
        is Map<*, *> -> value.entries.joinToString(",", "{", "}") { "${encodeJson(it.key.toString())}:${encodeJson(it.value)}" }
        else -> throw IllegalArgumentException("Cannot encode ${value.javaClass} as JSON")
    }

private fun escapeCharacter(character: Char) =
    if (character in ' '..'~' && character !in "\"\\") character.toString() else "\\u%04x".format(character.code)
