@file:OptIn(ExperimentalJsExport::class)

package app.samt.silencer.bridge

/** The engine's ports in JavaScript's types. The simulated phone implements it. */
@JsExport
external interface Host {
    fun now(): Double

    fun offsetAt(instant: Double): Int

    fun bootCount(): Int

    fun pause(millis: Int)

    fun apiLevel(): Int

    fun isBatteryExempt(): Boolean

    fun newId(): String

    fun hasPolicyAccess(): Boolean

    fun getRingerMode(): String

    fun setRingerMode(mode: String)

    fun getInterruptionFilter(): Int

    fun hasRule(): Boolean

    fun isRuleOn(): Boolean

    fun setRule(on: Boolean)

    fun canScheduleExact(): Boolean

    fun scheduleAlarm(requestCode: Int, fireAt: Double, kind: String, windowId: String?, exact: Boolean)

    fun cancelAlarm(requestCode: Int)

    fun scheduleReminder(requestCode: Int, fireAt: Double, whileIdle: Boolean): Boolean

    fun cancelReminder(requestCode: Int)

    fun showNotification(id: Int, title: String, body: String): Boolean

    fun dismissNotification(id: Int)

    fun read(key: String): String?

    fun commit(keys: Array<String>, texts: Array<String?>): Boolean
}
