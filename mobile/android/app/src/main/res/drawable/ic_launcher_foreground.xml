<?xml version="1.0" encoding="utf-8"?>
<!-- pathData comes from src/assets/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.73" android:scaleY="0.73">
        <path
            android:pathData="M79.68 45.66A27 27 0 0 1 60.07 80.31M47.93 80.31A27 27 0 0 1 27.00 54.00M29.73 42.16A27 27 0 0 1 60.07 27.69M43.5 51.5L52.5 61L75 34.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7.5" />
    </group>
</vector>
