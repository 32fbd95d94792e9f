<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <!-- The scale fills the 20 dp live area of a status bar icon. -->
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:scaleX="1.35"
        android:scaleY="1.35">
        <path
            android:pathData="M26,72 H56 a12,12 0 0 0 0,-24 H40 a12,12 0 0 1 0,-24 H52"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="11" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M62.5,24 a7.5,7.5 0 1 0 15,0 a7.5,7.5 0 1 0 -15,0 Z" />
    </group>
</vector>
