<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- Releases only: a debug build fetches its code from Metro over plain HTTP. -->
    <application android:networkSecurityConfig="@xml/https_only" />
</manifest>
