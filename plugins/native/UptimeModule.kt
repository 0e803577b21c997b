package com.roadtally.uptime

import android.os.SystemClock
import android.provider.Settings
import expo.modules.kotlin.modules.Module
import expo.modules.kotlin.modules.ModuleDefinition

class UptimeModule : Module() {
  override fun definition() = ModuleDefinition {
    Name("UptimeModule")

    // This clock goes on while the phone sleeps, unlike the one behind performance.now().
    Function("read") {
      SystemClock.elapsedRealtime().toDouble()
    }

    Function("readBootId") {
      appContext.reactContext?.let { context ->
        Settings.Global.getString(context.contentResolver, Settings.Global.BOOT_COUNT)
      }
    }
  }
}
