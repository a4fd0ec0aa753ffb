<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="156"
    android:viewportHeight="156">
    <group android:translateX="46" android:translateY="46">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M2 25L10.2 26.6C11.5 24.3 13.8 22.8 16.6 22.6C20.5 22.3 24 21.6 27.5 19C27.3 22 26 24.4 24 26C24.8 27.1 25.3 28.3 25.9 29.6C27.2 32.4 29.6 33.8 33.5 33.6C38 33.3 42.5 33.4 45.6 35.6V4H49C49.4 12 62 14 62 25C62 28.6 60.8 32 58.6 35C59.8 26.5 56.5 19.8 49 17.5V42C49 51.5 38 60 27 60C16.5 60 10.5 53 10.5 44.5C10.5 40.5 11.2 37 10 33.4L3.8 31.8L8.6 29.8ZM16.5 27.4a1.8 1.8 0 1 0 0 3.6a1.8 1.8 0 1 0 0 -3.6ZM19 42C20 53.5 35.5 56.5 42.5 41C35 49.5 24.5 50.5 19 42Z" />
    </group>
</vector>
