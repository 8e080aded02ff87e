<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" does not stop a device-to-device transfer. -->
<data-extraction-rules>
    <device-transfer>
        <!-- AsyncStorage's database holds unsaved transcripts. -->
        <exclude domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
