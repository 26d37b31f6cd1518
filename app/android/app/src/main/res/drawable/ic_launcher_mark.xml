<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="80" android:viewportHeight="80">
    <group android:translateX="16" android:translateY="16">
        <path android:fillColor="#fff" android:pathData="M12 39V21a12 12 0 0 1 24 0v18h-6V21a6 6 0 0 0-12 0v18Z" />
        <path android:fillColor="#F88F1F" android:pathData="M21 39V21a3 3 0 0 1 6 0v18Z" />
    </group>
</vector>
