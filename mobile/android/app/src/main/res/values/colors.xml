<resources>
    <color name="accent">#4F46E5</color>
    <color name="page_background">#F4F5F7</color>
</resources>
