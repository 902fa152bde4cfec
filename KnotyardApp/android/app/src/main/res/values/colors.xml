<!-- Written by dev/brand. -->
<resources>
    <color name="page">#FDFDFE</color>
    <color name="accent">#5548C8</color>
</resources>
