<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <!-- The app has one appearance, also when the phone is in dark mode. -->
    <style name="BaseTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="colorAccent">@color/gold_on_light</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />
</resources>
