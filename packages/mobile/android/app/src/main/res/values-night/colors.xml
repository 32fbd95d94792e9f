<resources>
    <color name="control_accent">#9DBEFF</color>
    <color name="window_background">#090E1A</color>
</resources>
