<resources>
    <color name="background">#FAF7F2</color>
    <color name="primary">#B04E24</color>
</resources>
