<resources>
    <color name="brand">#7CC2FF</color>
    <color name="window_background">#111C2B</color>
</resources>
