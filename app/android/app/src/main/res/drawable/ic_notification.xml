<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="36" android:viewportHeight="36">
    <group android:translateX="-6" android:translateY="-6">
        <path android:fillColor="#fff" android:pathData="M12 39V21a12 12 0 0 1 24 0v18h-6V21a6 6 0 0 0-12 0v18Z" />
        <path android:fillColor="#F88F1F" android:pathData="M21 39V21a3 3 0 0 1 6 0v18Z" />
    </group>
</vector>
