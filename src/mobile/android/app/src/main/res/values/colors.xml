<resources>
    <color name="accent">#0B6E6E</color>
    <color name="background">#F6F8F8</color>
    <color name="bootsplash_background">#0B6E6E</color>
    <color name="ic_launcher_background">#0B6E6E</color>
</resources>
