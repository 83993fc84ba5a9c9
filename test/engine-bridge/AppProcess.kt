@file:OptIn(ExperimentalJsExport::class)

package app.samt.silencer.bridge

import app.samt.silencer.engine.Cause
import app.samt.silencer.engine.Engine
import app.samt.silencer.engine.Ports
import app.samt.silencer.engine.ReminderEngine

/** Stands where the Expo module and the two receivers stand on a phone, and like them only forwards. */
@JsExport
class AppProcess(host: Host) {
    private val ports: Ports = HostSystem(host).let { system ->
        Ports(system, system, system, NativeJson, HostNotifier(host)) { translatingErrors { host.newId() } }
    }
    private val engine: Engine = Engine(ports, HostSound(host), HostAlarms(host))

    fun reconcile(cause: String) = engine.reconcile(Cause.valueOf(cause))

    fun onAlarm(kind: String) = engine.onAlarm(kind)

    fun onReminderAlarm() = ReminderEngine(ports).onAlarm()

    fun read(): String = engine.read()

    fun save(request: String): Boolean = engine.save(request)

    fun startCheck(id: String): String = engine.startCheck(id)

    fun clearLog(): Boolean = engine.clearLog()
}
