package com.roadtally.voice

import java.util.concurrent.atomic.AtomicReference

/** Holds the latest request until JavaScript takes it. It is in memory, so it dies with the process. */
object VoiceInbox {
  private val request = AtomicReference<Map<String, Any>?>(null)

  @Volatile
  var listener: (() -> Unit)? = null

  fun post(phrase: String) {
    request.set(mapOf("phrase" to phrase, "at" to System.currentTimeMillis().toDouble()))
    listener?.invoke()
  }

  fun take(): Map<String, Any>? = request.getAndSet(null)
}
