<?xml version="1.0" encoding="utf-8"?>
<!-- assets/mascot/owl-awake.svg, scaled into the 66 dp safe zone. -->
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
      android:fillColor="#FFB43A"
      android:pathData="M74,188h10a8,8 0 0 1 8,8v0a8,8 0 0 1 -8,8h-10a8,8 0 0 1 -8,-8v0a8,8 0 0 1 8,-8z" />
    <path
      android:fillColor="#FFB43A"
      android:pathData="M116,188h10a8,8 0 0 1 8,8v0a8,8 0 0 1 -8,8h-10a8,8 0 0 1 -8,-8v0a8,8 0 0 1 8,-8z" />
    <path
      android:fillColor="#6655E0"
      android:pathData="M27 20c0-6 6-8 11-5 10 7 20 11 30 13a110 110 0 0 1 64 0c10-2 20-6 30-13 5-3 11-1 11 5 0 12-2 24-6 34 6 11 9 23 9 36v34c0 44-32 72-76 72s-76-28-76-72V90c0-13 3-25 9-36-4-10-6-22-6-34z" />
    <path
      android:fillColor="#FFF6E6"
      android:pathData="M33,88a35,35 0 1 0 70,0a35,35 0 1 0 -70,0z" />
    <path
      android:fillColor="#FFF6E6"
      android:pathData="M97,88a35,35 0 1 0 70,0a35,35 0 1 0 -70,0z" />
    <path
      android:fillColor="#FFB43A"
      android:pathData="M49,88a21,21 0 1 0 42,0a21,21 0 1 0 -42,0z" />
    <path
      android:fillColor="#1B1730"
      android:pathData="M55,88a15,15 0 1 0 30,0a15,15 0 1 0 -30,0z" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M70,82a5,5 0 1 0 10,0a5,5 0 1 0 -10,0z" />
    <path
      android:fillColor="#FFB43A"
      android:pathData="M109,88a21,21 0 1 0 42,0a21,21 0 1 0 -42,0z" />
    <path
      android:fillColor="#1B1730"
      android:pathData="M115,88a15,15 0 1 0 30,0a15,15 0 1 0 -30,0z" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M130,82a5,5 0 1 0 10,0a5,5 0 1 0 -10,0z" />
    <path
      android:fillColor="#FF8A3D"
      android:pathData="M90 106q10-8 20 0-3 13-10 18-7-5-10-18z" />
    <group
      android:pivotX="100"
      android:pivotY="158"
      android:rotation="-5">
      <path
        android:fillColor="#FFFFFF"
        android:pathData="M68,128h64a8,8 0 0 1 8,8v44a8,8 0 0 1 -8,8h-64a8,8 0 0 1 -8,-8v-44a8,8 0 0 1 8,-8z" />
      <path
        android:fillColor="#A9DDF5"
        android:pathData="M70,134h60a4,4 0 0 1 4,4v40a4,4 0 0 1 -4,4h-60a4,4 0 0 1 -4,-4v-40a4,4 0 0 1 4,-4z" />
      <path
        android:fillColor="#FFB43A"
        android:pathData="M113,147a6,6 0 1 0 12,0a6,6 0 1 0 -12,0z" />
      <path
        android:fillColor="#2FA87F"
        android:pathData="M66 174l20-22 16 17 10-9 22 18a4 4 0 0 1-4 4H70a4 4 0 0 1-4-4z" />
    </group>
    <path
      android:fillColor="#4B3CB8"
      android:pathData="M24 128c20 2 40 18 46 36-18 10-44 0-46-36zM176 128c-20 0-40 14-46 30 18 12 44 6 46-30z" />
  </group>
</vector>
