<resources>
    <color name="accent">#5CC8C2</color>
    <color name="background">#0F1717</color>
</resources>
