<resources>
    <color name="brand">#C2500A</color>
    <color name="ground">#F5F5F4</color>
</resources>
