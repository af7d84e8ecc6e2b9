<resources>
    <color name="background">#17120F</color>
    <color name="primary">#EE9268</color>
</resources>
