<resources>
    <string name="app_name">Private Shop</string>
</resources>
