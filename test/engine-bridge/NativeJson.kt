package app.samt.silencer.bridge

import app.samt.silencer.engine.Json

internal object NativeJson : Json {
    override fun parse(text: String): Any? = toKotlin(translatingErrors { JSON.parse<Any?>(text) })

    override fun print(value: Any): String = JSON.stringify(toNative(value))

    private fun toKotlin(value: Any?): Any? = when {
        value == null || jsTypeOf(value) != "object" -> value
        value is Array<*> -> value.map(::toKotlin)
        else -> keysOf(value).associateWith { toKotlin(value.asDynamic()[it]) }
    }

    private fun toNative(value: Any?): Any? = when {
        value == null || jsTypeOf(value) != "object" -> value
        value is List<*> -> Array(value.size) { toNative(value[it]) }
        else -> kotlin.js.json().also { for ((key, item) in value as Map<*, *>) it[key as String] = toNative(item) }
    }

    private fun keysOf(value: Any): Array<String> = js("Object").keys(value).unsafeCast<Array<String>>()
}
