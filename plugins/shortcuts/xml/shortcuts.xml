<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- Google Assistant matches what was said to a shortcut's names, and passes that shortcut's id. -->
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetPackage="${applicationId}"
      android:targetClass="com.roadtally.voice.VoiceActivity">
      <parameter android:name="feature" android:key="phrase" />
    </intent>
  </capability>

  <shortcut
    android:shortcutId="log-driving"
    android:icon="@drawable/shortcut_log_driving"
    android:shortcutShortLabel="@string/log_driving">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetPackage="${applicationId}"
      android:targetClass="com.roadtally.voice.VoiceActivity">
      <extra android:name="phrase" android:value="log-driving" />
    </intent>
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/log_driving_names" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="check-progress"
    android:icon="@drawable/shortcut_check_progress"
    android:shortcutShortLabel="@string/check_progress">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetPackage="${applicationId}"
      android:targetClass="com.roadtally.voice.VoiceActivity">
      <extra android:name="phrase" android:value="check-progress" />
    </intent>
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/check_progress_names" />
    </capability-binding>
  </shortcut>
</shortcuts>
