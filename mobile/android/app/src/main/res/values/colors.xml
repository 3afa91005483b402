<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#ffa028</color>
    <color name="background">#12100d</color>
</resources>
