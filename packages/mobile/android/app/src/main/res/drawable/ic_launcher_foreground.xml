<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <!-- The scale keeps the mark inside the 66 dp safe zone of an adaptive icon. -->
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:scaleX="0.62"
        android:scaleY="0.62">
        <path
            android:pathData="M26,72 H56 a12,12 0 0 0 0,-24 H40 a12,12 0 0 1 0,-24 H52"
            android:strokeColor="@color/brand_navy"
            android:strokeLineCap="round"
            android:strokeWidth="11" />
        <path
            android:fillColor="@color/brand_navy"
            android:pathData="M62.5,24 a7.5,7.5 0 1 0 15,0 a7.5,7.5 0 1 0 -15,0 Z" />
    </group>
</vector>
