<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="#FFC933" android:pathData="M24,2a22,22 0,1 0,0 44a22,22 0,1 0,0 -44z" />
  <path
    android:pathData="M20,17L32,24L20,31z"
    android:fillColor="#0D0F12"
    android:strokeColor="#0D0F12"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="4" />
</vector>
