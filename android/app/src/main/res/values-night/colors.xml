<resources>
    <color name="header">#174F4C</color>
    <color name="primary">#42A59F</color>
    <color name="surface">#111918</color>
</resources>
