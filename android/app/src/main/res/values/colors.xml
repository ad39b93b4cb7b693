<resources>
    <color name="icon_ground">#1F7A75</color>
    <color name="header">#1F7A75</color>
    <color name="primary">#1F7A75</color>
    <color name="surface">#FFFFFF</color>
</resources>
