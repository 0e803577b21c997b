package com.roadtally.voice

import android.app.Activity
import android.content.Intent
import android.os.Bundle

private const val GOOGLE_ASSISTANT = "com.google.android.googlequicksearchbox"

/** Takes a request from a launcher shortcut or Google Assistant, and opens the app. It shows nothing. */
class VoiceActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val request = intent
    // A caller can claim any referrer in its intent. Without that, the system names the real one,
    // and for a launcher shortcut it names the app that the shortcut belongs to.
    intent = Intent()
    if (referrer?.host in setOf(packageName, GOOGLE_ASSISTANT)) {
      request.getStringExtra("phrase")?.let(VoiceInbox::post)
    }
    startActivity(packageManager.getLaunchIntentForPackage(packageName))
    finish()
  }
}
