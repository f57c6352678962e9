<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only the included paths are backed up. -->
<full-backup-content>
  <include domain="file" path="SQLite/" />
  <include domain="file" path="photos/" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
