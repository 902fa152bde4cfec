<!-- Written by dev/brand. -->
<resources>
    <color name="page">#17151F</color>
    <color name="accent">#B9B3FF</color>
</resources>
