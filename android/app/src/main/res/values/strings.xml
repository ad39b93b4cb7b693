<resources>
    <string name="app_name">Pressrow</string>
</resources>
