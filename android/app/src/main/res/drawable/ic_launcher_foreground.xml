<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/components/Logo.js, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="22"
        android:translateY="22">
        <path
            android:pathData="M13,27l9,17l9,-14l7,14l13,-25"
            android:strokeColor="@color/gold"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
    </group>
</vector>
