<!-- Follows assets/source/adaptive-icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:scaleX="0.68"
        android:scaleY="0.68"
        android:translateX="512"
        android:translateY="512">
        <path
            android:pathData="M57.3,-325 A330,330 0 0 1 310.1,-112.9 M330,0 A330,330 0 0 1 -212.1,252.8"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="76" />
        <path
            android:pathData="M-285.8,165 A330,330 0 0 1 -306,-123.6"
            android:strokeColor="#FFC233"
            android:strokeLineCap="round"
            android:strokeWidth="76" />
        <path
            android:pathData="M-245.2,-220.8 A330,330 0 0 1 -57.3,-325"
            android:strokeAlpha="0.3"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="76" />
        <path
            android:pathData="M0,-122 V-14"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="132" />
        <path
            android:pathData="M-124,-14 A124,124 0 0 0 124,-14 M0,110 V176"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="40" />
    </group>
</vector>
