<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M12,1 L15.5,8.2 L23.4,9.3 L17.7,14.9 L19.1,22.7 L12,19 L4.9,22.7 L6.3,14.9 L0.6,9.3 L8.5,8.2 Z" />
</vector>
