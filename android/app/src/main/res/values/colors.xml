<?xml version="1.0" encoding="utf-8"?>
<!-- The same values as src/constants/colors.js. -->
<resources>
    <color name="page">#FAF3E1</color>
    <color name="ink">#1A1A2E</color>
    <color name="gold">#D4B06A</color>
    <color name="gold_on_light">#7A6020</color>
</resources>
