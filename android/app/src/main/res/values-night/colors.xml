<!-- Written by "npm run icons" from the app's theme. -->
<resources>
    <color name="page">#171112</color>
    <color name="primary">#FF8F85</color>
</resources>
