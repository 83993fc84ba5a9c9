package app.samt.silencer.bridge

import app.samt.silencer.engine.Alarms
import app.samt.silencer.engine.Clock
import app.samt.silencer.engine.Device
import app.samt.silencer.engine.NotifierAnswer
import app.samt.silencer.engine.ReminderNotifier
import app.samt.silencer.engine.RequestCodes
import app.samt.silencer.engine.RingerMode
import app.samt.silencer.engine.Sound
import app.samt.silencer.engine.Store

/** Turns a JavaScript error into the exception that Android would throw. A kill passes every `catch` instead. */
internal inline fun <T> translatingErrors(call: () -> T): T = try {
    call()
} catch (error: Throwable) {
    throw if (error.asDynamic().name == "ProcessKilled") error else RuntimeException(error.message)
}

internal class HostSystem(private val host: Host) :
    Clock,
    Device,
    Store {
    override val apiLevel: Int get() = host.apiLevel()

    override fun now(): Long = translatingErrors { host.now() }.toLong()

    override fun offsetAt(instant: Long): Int = translatingErrors { host.offsetAt(instant.toDouble()) }

    override fun bootCount(): Int = translatingErrors { host.bootCount() }

    override fun pause(millis: Int) = translatingErrors { host.pause(millis) }

    override fun isBatteryExempt(): Boolean = translatingErrors { host.isBatteryExempt() }

    override fun read(key: String): String? = translatingErrors { host.read(key) }

    override fun commit(changes: Map<String, String?>): Boolean =
        translatingErrors { host.commit(changes.keys.toTypedArray(), changes.values.toTypedArray()) }
}

internal class HostSound(private val host: Host) : Sound {
    override fun hasPolicyAccess(): Boolean = translatingErrors { host.hasPolicyAccess() }

    override fun getRingerMode(): RingerMode = RingerMode.valueOf(
        translatingErrors {
            host.getRingerMode()
        }.uppercase(),
    )

    override fun setRingerMode(mode: RingerMode) = translatingErrors { host.setRingerMode(mode.code) }

    override fun getInterruptionFilter(): Int = translatingErrors { host.getInterruptionFilter() }

    override fun hasRule(): Boolean = translatingErrors { host.hasRule() }

    override fun isRuleOn(): Boolean = translatingErrors { host.isRuleOn() }

    override fun setRule(on: Boolean) = translatingErrors { host.setRule(on) }
}

internal class HostAlarms(private val host: Host) : Alarms {
    override fun canScheduleExact(): Boolean = translatingErrors { host.canScheduleExact() }

    override fun scheduleExact(requestCode: Int, fireAtMillis: Long, kind: String, windowId: String?) =
        translatingErrors { host.scheduleAlarm(requestCode, fireAtMillis.toDouble(), kind, windowId, true) }

    override fun scheduleInexact(requestCode: Int, fireAtMillis: Long, kind: String) =
        translatingErrors { host.scheduleAlarm(requestCode, fireAtMillis.toDouble(), kind, null, false) }

    override fun cancel(requestCode: Int) = translatingErrors { host.cancelAlarm(requestCode) }
}

internal class HostNotifier(private val host: Host) : ReminderNotifier {
    override fun schedule(requestCode: Int, fireAt: Long, title: String, body: String, whileIdle: Boolean) =
        answer { host.scheduleReminder(requestCode, fireAt.toDouble(), whileIdle) }

    override fun cancel(requestCode: Int) = translatingErrors { host.cancelReminder(requestCode) }

    override fun cancelAll() = RequestCodes.REMINDERS.forEach(::cancel)

    override fun show(requestCode: Int, title: String, body: String) =
        answer { host.showNotification(requestCode, title, body) }

    override fun dismiss(requestCode: Int) = translatingErrors { host.dismissNotification(requestCode) }

    private inline fun answer(call: () -> Boolean): NotifierAnswer =
        if (translatingErrors(call)) NotifierAnswer.ACCEPTED else NotifierAnswer.DENIED
}
