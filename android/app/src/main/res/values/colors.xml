<resources>
    <color name="page">#F6F6F9</color>
    <color name="accent">#2B6CC4</color>
    <color name="launcher_background">#EAF2FC</color>
</resources>
