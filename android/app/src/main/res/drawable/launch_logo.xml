<?xml version="1.0" encoding="utf-8"?>
<!-- The 96 dp logo of src/components/LaunchView.js, on the 288 dp canvas of a splash icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group
        android:translateX="64"
        android:translateY="64">
        <path
            android:fillColor="@color/ink"
            android:pathData="M18,0h28a18,18 0,0 1,18 18v28a18,18 0,0 1,-18 18h-28a18,18 0,0 1,-18 -18v-28a18,18 0,0 1,18 -18z" />
        <path
            android:pathData="M13,27l9,17l9,-14l7,14l13,-25"
            android:strokeColor="@color/gold"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
    </group>
</vector>
