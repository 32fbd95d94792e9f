<resources>
    <color name="brand_navy">#0A2A7A</color>
    <color name="brand_yellow">#FFD23F</color>
    <color name="control_accent">#0A41B5</color>
    <color name="window_background">#F3F5F9</color>
</resources>
