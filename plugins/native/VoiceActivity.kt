package com.roadtally.voice

import android.app.Activity
import android.content.Intent
import android.os.Bundle

private const val GOOGLE_ASSISTANT = "com.google.android.googlequicksearchbox"

/** Takes a request from a launcher shortcut or Google Assistant, and opens the app. It shows nothing. */
class VoiceActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val phrase = intent.getStringExtra("phrase")
    if (phrase != null && isCallerTrusted()) {
      VoiceInbox.post(phrase)
    }
    startActivity(packageManager.getLaunchIntentForPackage(packageName))
    finish()
  }

  /** The system starts a launcher shortcut in the name of the app that it belongs to. */
  private fun isCallerTrusted(): Boolean {
    // A caller can claim any referrer in its intent. Without that, the system names the real one.
    intent = Intent()
    return referrer?.host in setOf(packageName, GOOGLE_ASSISTANT)
  }
}
