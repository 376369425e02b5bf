<resources>
    <color name="brand">#0066B2</color>
    <color name="window_background">#E2E9F2</color>
</resources>
