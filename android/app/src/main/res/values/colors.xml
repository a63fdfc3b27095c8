<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="accent">#5B49D6</color>
  <color name="background">#FAF7F2</color>
  <color name="surface">#FFFFFF</color>
  <color name="ic_launcher_background">#FFE3AD</color>
</resources>
