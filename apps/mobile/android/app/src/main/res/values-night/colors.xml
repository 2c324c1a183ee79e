<resources>
    <color name="accent">#52D3A8</color>
    <color name="launch_background">#0E1211</color>
</resources>
