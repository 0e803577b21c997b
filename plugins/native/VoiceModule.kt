package com.roadtally.voice

import expo.modules.kotlin.modules.Module
import expo.modules.kotlin.modules.ModuleDefinition

class VoiceModule : Module() {
  private val announce: () -> Unit = { sendEvent("onVoiceRequest") }

  override fun definition() = ModuleDefinition {
    Name("VoiceModule")

    Events("onVoiceRequest")

    OnCreate {
      VoiceInbox.listener = announce
    }

    OnDestroy {
      // The JavaScript of a background wake can end after the screen's has started.
      if (VoiceInbox.listener === announce) {
        VoiceInbox.listener = null
      }
    }

    Function("takeRequest") {
      VoiceInbox.take()
    }
  }
}
