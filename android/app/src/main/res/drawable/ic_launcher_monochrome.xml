<?xml version="1.0" encoding="utf-8"?>
<!-- The silhouette of ic_launcher_foreground. The launcher tints it and uses only its alpha. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:scaleX="0.26"
    android:scaleY="0.26"
    android:translateX="28"
    android:translateY="27">
    <path
      android:fillColor="#000000"
      android:pathData="M74,188h10a8,8 0 0 1 8,8v0a8,8 0 0 1 -8,8h-10a8,8 0 0 1 -8,-8v0a8,8 0 0 1 8,-8z" />
    <path
      android:fillColor="#000000"
      android:pathData="M116,188h10a8,8 0 0 1 8,8v0a8,8 0 0 1 -8,8h-10a8,8 0 0 1 -8,-8v0a8,8 0 0 1 8,-8z" />
    <path
      android:fillColor="#000000"
      android:fillType="evenOdd"
      android:pathData="M27 20c0-6 6-8 11-5 10 7 20 11 30 13a110 110 0 0 1 64 0c10-2 20-6 30-13 5-3 11-1 11 5 0 12-2 24-6 34 6 11 9 23 9 36v34c0 44-32 72-76 72s-76-28-76-72V90c0-13 3-25 9-36-4-10-6-22-6-34z M37,86a30,30 0 1 0 60,0a30,30 0 1 0 -60,0z M103,86a30,30 0 1 0 60,0a30,30 0 1 0 -60,0z M91,109q9,-7 18,0q-3,11 -9,16q-6,-5 -9,-16z M67.8,133.7L127.5,128.5A7,7 0 0 1 135.1,134.9L138.2,169.7A7,7 0 0 1 131.8,177.3L72,182.5A7,7 0 0 1 64.4,176.2L61.4,141.3A7,7 0 0 1 67.8,133.7z" />
    <path
      android:fillColor="#000000"
      android:fillType="evenOdd"
      android:pathData="M53,87a17,17 0 1 0 34,0a17,17 0 1 0 -34,0z M70,81a5,5 0 1 0 10,0a5,5 0 1 0 -10,0z" />
    <path
      android:fillColor="#000000"
      android:fillType="evenOdd"
      android:pathData="M113,87a17,17 0 1 0 34,0a17,17 0 1 0 -34,0z M130,81a5,5 0 1 0 10,0a5,5 0 1 0 -10,0z" />
    <group
      android:pivotX="100"
      android:pivotY="158"
      android:rotation="-5">
      <path
        android:fillColor="#000000"
        android:pathData="M114,145a6,6 0 1 0 12,0a6,6 0 1 0 -12,0z" />
      <path
        android:fillColor="#000000"
        android:pathData="M70,173l17,-23l15,17l10,-8l18,14z" />
    </group>
  </group>
</vector>
