<resources>
    <color name="accent">#0B6B53</color>
    <color name="icon_background">#0C3B30</color>
    <color name="launch_background">#F5F5F1</color>
</resources>
