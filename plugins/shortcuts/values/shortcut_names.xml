<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="log_driving">Log driving</string>
  <string-array name="log_driving_names">
    <item>Log driving</item>
    <item>Start a drive</item>
  </string-array>

  <string name="check_progress">Check progress</string>
  <string-array name="check_progress_names">
    <item>Check progress</item>
    <item>Check my hours</item>
  </string-array>
</resources>
