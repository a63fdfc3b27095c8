<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/accent</item>
    <item name="colorBackgroundFloating">@color/surface</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/background</item>
    <!-- Resets the LaunchTheme value: each screen sets its own status bar style. -->
    <item name="android:windowLightStatusBar">false</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
  </style>
</resources>
