<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="accent">#A99DFF</color>
  <color name="background">#17142A</color>
  <color name="surface">#231F3A</color>
</resources>
