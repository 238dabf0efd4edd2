<!-- Written by "npm run icons" from the app's theme. -->
<resources>
    <color name="brand_start">#F2594B</color>
    <color name="brand_middle">#B81D26</color>
    <color name="brand_end">#5E0A0E</color>
    <color name="page">#FBF6F3</color>
    <color name="primary">#B81D26</color>
</resources>
